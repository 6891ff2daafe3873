import { KM_PER_MILE } from '../utils/distance';
import type { ParseResult } from './result';

const REASON_MAX_LENGTH = 500;
const NAME_MAX_LENGTH = 120;

/** Removes what pasting adds: invisible marks, typographic dashes and quotes, extra spaces. */
export function normalizeText(input: string): string {
  return input
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]/g, '"')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function parseText(
  input: string,
  emptyError: string,
  maxLength: number,
): ParseResult<string> {
  const text = input.trim();
  const length = [...text].length;
  if (length > maxLength) {
    return {
      error: `Use at most ${maxLength} characters. This has ${length}.`,
    };
  }
  return text ? { value: text } : { error: emptyError };
}

export function parseLine(
  input: string,
  emptyError: string,
  maxLength = NAME_MAX_LENGTH,
): ParseResult<string> {
  return parseText(input.replace(/[\s\p{Cc}]+/gu, ' '), emptyError, maxLength);
}

export function parseReason(input: string): ParseResult<string> {
  return parseText(input, 'Give a reason.', REASON_MAX_LENGTH);
}

/** Keeps only the first letter, so a pasted last name is not stored. */
export function parseInitial(input: string): ParseResult<string> {
  const [letter] = /\p{L}/u.exec(normalizeText(input).toUpperCase()) ?? [];
  return letter ? { value: letter } : { error: 'Enter a letter.' };
}

/** Reads a distance as kilometers. A number without a unit is in `defaultUnit`. */
export function parseDistance(
  input: string,
  defaultUnit: 'km' | 'mi',
  maxKm: number,
): ParseResult<number> {
  const match = /^(\d+(?:[.,]\d{1,2})?|\.\d+) ?(km|mi)?(?:les?)?$/.exec(
    normalizeText(input).toLowerCase(),
  );
  if (!match) {
    return { error: `Enter a distance like 12.5 ${defaultUnit}.` };
  }
  const distanceKm =
    Number(match[1]?.replace(',', '.')) *
    ((match[2] ?? defaultUnit) === 'mi' ? KM_PER_MILE : 1);
  return distanceKm <= maxKm
    ? { value: Number(distanceKm.toFixed(2)) }
    : { error: `Enter at most ${maxKm} km.` };
}
