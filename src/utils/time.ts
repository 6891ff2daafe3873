import moment from 'moment';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats a duration as "8:42", or as "1:08:42" from one hour. */
export function formatTimer(durationMs: number): string {
  const clampedMs = Math.max(0, durationMs);
  const hours = Math.floor(clampedMs / HOUR_MS);
  const remainder = moment.utc(clampedMs);
  return hours > 0
    ? `${hours}:${remainder.format('mm:ss')}`
    : remainder.format('m:ss');
}

/** Returns the calendar days from `nowMs` to `isoTime`, in the UTC offset of `isoTime`. */
export function getDayOffset(isoTime: string, nowMs: number): number {
  const time = moment.parseZone(isoTime);
  const today = moment(nowMs).utcOffset(time.utcOffset()).startOf('day');
  return time.startOf('day').diff(today, 'days');
}

/** Writes `timeMs` as an ISO time in the UTC offset of `referenceIsoTime`. */
export function toIsoTimeInZoneOf(
  timeMs: number,
  referenceIsoTime: string,
): string {
  const utcOffset = moment.parseZone(referenceIsoTime).utcOffset();
  return moment(timeMs).utcOffset(utcOffset).format();
}

/** Writes `isoTime` in the phone's own UTC offset. */
export function toPhoneIsoTime(isoTime: string | number): string {
  return moment(isoTime).format();
}
