import type { TFunction } from 'i18next';
import moment from 'moment';

import { getDayOffset } from '../utils/time';

/** Maps a UTC offset such as "-07:00" to its abbreviation, such as "MST". */
export type ZoneAbbreviations = Record<string, string>;

// Every function shows `isoTime` in its own UTC offset, which the API sets to the pickup's.

/** "9:30 AM", or "9:30 AM MST" when `zones` is given and the phone's offset differs. */
export function formatTime(
  t: TFunction,
  isoTime: string,
  zones?: ZoneAbbreviations,
): string {
  const time = moment.parseZone(isoTime);
  const text = t(time.hour() < 12 ? 'date.am' : 'date.pm', {
    time: time.format('h:mm'),
  });
  if (!zones || time.utcOffset() === moment(isoTime).utcOffset()) {
    return text;
  }
  const offset = time.format('Z');
  return `${text} ${zones[offset] ?? `UTC${offset}`}`;
}

function getDateParts(t: TFunction, isoTime: string) {
  const time = moment.parseZone(isoTime);
  return {
    weekday: t('date.weekdays').split(' ')[time.day()] ?? '',
    month: t('date.months').split(' ')[time.month()] ?? '',
    day: time.date(),
    year: time.year(),
  };
}

/** "Jan 12, 2027" */
export function formatDate(t: TFunction, isoTime: string): string {
  return t('date.monthDayYear', getDateParts(t, isoTime));
}

/** "Tue Jan 12" */
function formatDay(t: TFunction, isoTime: string): string {
  const parts = getDateParts(t, isoTime);
  return `${parts.weekday} ${t('date.monthDay', parts)}`;
}

/** "Jan 12, 9:30 AM" */
export function formatDateTime(
  t: TFunction,
  isoTime: string,
  zones?: ZoneAbbreviations,
): string {
  const date = t('date.monthDay', getDateParts(t, isoTime));
  return `${date}, ${formatTime(t, isoTime, zones)}`;
}

/** "9:30 AM" on the day of `nowMs`, otherwise "Jan 12, 9:30 AM". */
export function formatNearTime(
  t: TFunction,
  isoTime: string,
  nowMs: number,
  zones?: ZoneAbbreviations,
): string {
  const format =
    getDayOffset(isoTime, nowMs) === 0 ? formatTime : formatDateTime;
  return format(t, isoTime, zones);
}

/** "Tomorrow, Tue Jan 12" within a day of today, otherwise "Wed Jan 13". */
export function formatRelativeDay(
  t: TFunction,
  isoTime: string,
  dayOffset: number,
): string {
  const date = formatDay(t, isoTime);
  switch (dayOffset) {
    case -1:
      return t('date.yesterday', { date });
    case 0:
      return t('date.today', { date });
    case 1:
      return t('date.tomorrow', { date });
    default:
      return date.charAt(0).toUpperCase() + date.slice(1);
  }
}

/** "Tue 9:30" */
export function formatWeekdayTime(t: TFunction, isoTime: string): string {
  const { weekday } = getDateParts(t, isoTime);
  return `${weekday} ${moment.parseZone(isoTime).format('h:mm')}`;
}
