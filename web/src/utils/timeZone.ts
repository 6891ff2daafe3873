import { DAY_MS, MINUTE_MS } from './calendar';

function getZoneName(
  instant: number,
  timeZone: string,
  timeZoneName: 'short' | 'longOffset',
): string {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName,
  }).formatToParts(instant);
  return parts.find(part => part.type === 'timeZoneName')?.value ?? '';
}

export function getZoneAbbreviation(instant: number, timeZone: string): string {
  return getZoneName(instant, timeZone, 'short');
}

function getOffsetMs(instant: number, timeZone: string): number {
  const [, sign, hours = 0, minutes = 0] =
    /([-+])(\d{2}):(\d{2})/.exec(
      getZoneName(instant, timeZone, 'longOffset'),
    ) ?? [];
  return (
    (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS
  );
}

/** Returns the wall-clock time of `instant` in `timeZone`, as YYYY-MM-DDTHH:mm. */
export function toWallTime(instant: number | string, timeZone: string): string {
  const epochMs = new Date(instant).getTime();
  return new Date(epochMs + getOffsetMs(epochMs, timeZone))
    .toISOString()
    .slice(0, 16);
}

export function getDateInZone(
  instant: number | string,
  timeZone: string,
): string {
  return toWallTime(instant, timeZone).slice(0, 10);
}

/**
 * Returns the instants, earliest first, at which clocks in `timeZone` show
 * `minuteOfDay` on `date`: none in a daylight-saving gap, two in an overlap.
 */
export function findInstants(
  date: string,
  minuteOfDay: number,
  timeZone: string,
): number[] {
  const wallTimeMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const offsets = new Set(
    [-DAY_MS, DAY_MS].map(shift => getOffsetMs(wallTimeMs + shift, timeZone)),
  );
  return [...offsets]
    .map(offset => wallTimeMs - offset)
    .filter(instant => instant + getOffsetMs(instant, timeZone) === wallTimeMs);
}
