import { findInstants, getZoneAbbreviation } from '../utils/timeZone';
import type { ParseResult } from './result';
import { normalizeText } from './text';

const TIME_PATTERN =
  /^(\d{1,2})(?:[:. ]?(\d{2}))?(?::00)? ?(?:([ap])\.?(?: ?m\.?)?)?(?: ([a-z]{3,4}|gmt[-+][\d:]+))?$/;

interface TimeOfDay {
  minuteOfDay: number;
  zoneAbbreviation?: string;
}

function parseTimeOfDay(input: string): ParseResult<TimeOfDay> {
  const text = normalizeText(input)
    .toLowerCase()
    .replace('noon', '12pm')
    .replace('midnight', '12am');
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return { error: 'Enter a time like 9:30 AM, 930a or 14:00.' };
  }
  const [, hourText = '', minuteText = '00', meridiem, zoneAbbreviation] =
    match;
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (
    hour > 23 ||
    minute > 59 ||
    (hour > 12 && meridiem === 'a') ||
    (hour === 0 && meridiem === 'p')
  ) {
    return { error: `There is no such time as ${input.trim()}.` };
  }
  const isTwentyFourHour = hour > 12 || hourText.startsWith('0');
  if (!meridiem && !isTwentyFourHour) {
    return { error: `Add AM or PM to ${hour}:${minuteText}.` };
  }
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return {
    value: {
      minuteOfDay: hourOfDay * 60 + minute,
      zoneAbbreviation: zoneAbbreviation?.toUpperCase(),
    },
  };
}

/** Reads a wall-clock time on `date` in `timeZone` as an ISO 8601 instant. */
export function parseTime(
  input: string,
  date: string,
  timeZone: string,
): ParseResult<string> {
  const time = parseTimeOfDay(input);
  if (time.error !== undefined) {
    return time;
  }
  const { minuteOfDay, zoneAbbreviation } = time.value;
  const instants = findInstants(date, minuteOfDay, timeZone);
  if (instants.length === 0) {
    return {
      error:
        'Clocks skip this time that day for daylight saving. Choose an earlier or later time.',
    };
  }
  const abbreviations = instants.map(instant =>
    getZoneAbbreviation(instant, timeZone),
  );
  if (!zoneAbbreviation && instants.length > 1) {
    return {
      error: `This time occurs twice that day as daylight saving ends. Add ${abbreviations[0]} for the first or ${abbreviations[1]} for the second.`,
    };
  }
  const instant =
    instants[zoneAbbreviation ? abbreviations.indexOf(zoneAbbreviation) : 0];
  return instant === undefined
    ? {
        error: `The pickup’s time zone is ${abbreviations.join(' or ')} that day, not ${zoneAbbreviation}.`,
      }
    : { value: new Date(instant).toISOString() };
}

/** `parseTime` for a date that may be invalid, in which case only the time's form is checked. */
export function parseTimeOnDate(
  input: string,
  date: ParseResult<string>,
  timeZone: string,
): ParseResult<string> {
  if (date.error === undefined) {
    return parseTime(input, date.value, timeZone);
  }
  return { error: parseTimeOfDay(input).error ?? 'Correct the date first.' };
}

/** Reads "90", "90 min", "1.5 h", "1h 30m" or "1:30" as minutes. */
export function parseDuration(
  input: string,
  range: { min: number; max: number },
): ParseResult<number> {
  const text = normalizeText(input)
    .toLowerCase()
    .replace(/^(\d+):([0-5]\d)$/, '$1h$2');
  const match =
    /^(?:(\d*\.?\d+) ?h(?:ours?|rs?)?)? ?(?:(\d+) ?(?:m|mins?|minutes?)?)?$/.exec(
      text,
    );
  if (!text || !match) {
    return { error: 'Enter a length like 45 min or 1.5 h.' };
  }
  const minutes = Math.round(
    Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0),
  );
  return minutes >= range.min && minutes <= range.max
    ? { value: minutes }
    : { error: `Enter a length from ${range.min} to ${range.max} minutes.` };
}
