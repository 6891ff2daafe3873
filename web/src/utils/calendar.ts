/** Arithmetic on calendar dates in the form YYYY-MM-DD, which have no time zone. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Sunday is 0. */
export function getWeekdayIndex(date: string): number {
  return new Date(date).getUTCDay();
}

/** Returns undefined for a date that does not exist, such as February 30. */
export function toIsoDate(
  year: number,
  month: number,
  day: number,
): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

export function isIsoDate(text: string): boolean {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return (
    match !== null &&
    toIsoDate(Number(match[1]), Number(match[2]), Number(match[3])) === text
  );
}
