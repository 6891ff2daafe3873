import { addDays, getWeekdayIndex, toIsoDate } from '../utils/calendar';
import type { ParseResult } from './result';
import { normalizeText } from './text';

const WEEKDAYS =
  'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const RELATIVE_DAYS = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
  ['tom', 1],
  ['tmrw', 1],
]);
const FORMAT_ERROR = 'Enter a date like 1/15, Jan 15, Fri or tomorrow.';

/** A date without a year that is further back than this means next year. */
const MAX_PAST_DAYS = 60;

interface DateParts {
  year?: string;
  month: number;
  day: number;
}

function findNameIndex(names: string[], prefix = ''): number {
  return prefix.length >= 3
    ? names.findIndex(name => name.startsWith(prefix))
    : -1;
}

function splitDate(text: string): DateParts | undefined {
  const iso = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/.exec(text);
  if (iso) {
    return { year: iso[1], month: Number(iso[2]), day: Number(iso[3]) };
  }
  const numeric = /^(\d{1,2})[-/.](\d{1,2})(?:[-/.](\d{4}|\d{2}))?$/.exec(text);
  if (numeric) {
    return {
      year: numeric[3],
      month: Number(numeric[1]),
      day: Number(numeric[2]),
    };
  }
  const monthFirst = text
    .replace(/^(\d{1,2})[ -]([a-z]+)-?/, '$2 $1 ')
    .replace(/\s+/g, ' ')
    .trim();
  const named = /^([a-z]+)\.? ?(\d{1,2})(?:st|nd|rd|th)?(?: (\d{4}))?$/.exec(
    monthFirst,
  );
  const monthIndex = findNameIndex(MONTHS, named?.[1]);
  return named && monthIndex >= 0
    ? { year: named[3], month: monthIndex + 1, day: Number(named[2]) }
    : undefined;
}

function resolveDate(
  { year, month, day }: DateParts,
  today: string,
): ParseResult<string> {
  if (month < 1 || month > 12) {
    return { error: 'Put the month first, like 1/15.' };
  }
  const currentYear = Number(today.slice(0, 4));
  const candidateYears = year
    ? [Number(year.padStart(4, '20'))]
    : [currentYear - 1, currentYear, currentYear + 1];
  const date = candidateYears
    .map(candidateYear => toIsoDate(candidateYear, month, day))
    .find(
      candidate =>
        candidate && (year || candidate >= addDays(today, -MAX_PAST_DAYS)),
    );
  return date ? { value: date } : { error: `That month has no day ${day}.` };
}

/** Reads a US-style or relative date as YYYY-MM-DD. A weekday means its next occurrence. */
export function parseDate(input: string, today: string): ParseResult<string> {
  const text = normalizeText(input.replace(/,/g, ' ')).toLowerCase();
  const dayOffset = RELATIVE_DAYS.get(text);
  if (dayOffset !== undefined) {
    return { value: addDays(today, dayOffset) };
  }
  const [firstWord, ...otherWords] = text.split(' ');
  const weekdayIndex = findNameIndex(WEEKDAYS, firstWord);
  if (weekdayIndex >= 0 && otherWords.length === 0) {
    return {
      value: addDays(
        today,
        (weekdayIndex - getWeekdayIndex(today) + 7) % 7 || 7,
      ),
    };
  }
  const parts = splitDate(weekdayIndex >= 0 ? otherWords.join(' ') : text);
  const result = parts ? resolveDate(parts, today) : { error: FORMAT_ERROR };
  if (
    result.value &&
    weekdayIndex >= 0 &&
    getWeekdayIndex(result.value) !== weekdayIndex
  ) {
    return { error: 'The weekday doesn’t match that date.' };
  }
  return result;
}
