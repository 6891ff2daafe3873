import type { Appointment } from '../../api/types';
import { parseDate } from '../../parsing/date';
import { discardValue, type ParseResult } from '../../parsing/result';
import { parseTimeOnDate } from '../../parsing/time';
import { DAY_MS, MINUTE_MS } from '../../utils/calendar';
import { formatFullDate, formatTime } from '../../utils/format';
import {
  findInstants,
  getDateInZone,
  getZoneAbbreviation,
  toWallTime,
} from '../../utils/timeZone';

/* Each `…Date` field holds a typed date, and the field named as in the API holds its time of day. */

export interface PickupValues {
  pickupDate: string;
  scheduledPickupAt: string;
}

export interface ReturnValues {
  returnDate: string;
  returnPickupAt: string;
}

export interface DeadlineValues {
  /** 'auto', 'custom', or a number of minutes from now. */
  deadlinePreset: string;
  deadlineDate: string;
  bidDeadline: string;
}

interface Clock {
  nowMs: number;
  timeZone: string;
}

export const DEFAULT_DEADLINE_VALUES: DeadlineValues = {
  deadlinePreset: 'auto',
  deadlineDate: 'Today',
  bidDeadline: '',
};

export const EMPTY_RETURN_VALUES: ReturnValues = {
  returnDate: '',
  returnPickupAt: '',
};

export function parseDateAndTime(
  dateText: string,
  timeText: string,
  { nowMs, timeZone }: Clock,
) {
  const date = parseDate(dateText, getDateInZone(nowMs, timeZone));
  return { date, time: parseTimeOnDate(timeText, date, timeZone) };
}

/** The inverse of `parseDateAndTime`. A repeated wall-clock time gets its zone abbreviation. */
export function toDateAndTimeTexts(
  instant: string | number | null,
  timeZone: string,
) {
  if (instant === null) {
    return { date: '', time: '' };
  }
  const wallTime = toWallTime(instant, timeZone);
  const minuteOfDay =
    Number(wallTime.slice(11, 13)) * 60 + Number(wallTime.slice(14));
  const isRepeated =
    findInstants(wallTime.slice(0, 10), minuteOfDay, timeZone).length > 1;
  const zoneSuffix = isRepeated
    ? ` ${getZoneAbbreviation(new Date(instant).getTime(), timeZone)}`
    : '';
  return {
    date: formatFullDate(wallTime),
    time: formatTime(wallTime) + zoneSuffix,
  };
}

/** Prefills a copied return. An empty date means the pickup's day, so a later day is spelled out. */
export function toReturnValues({
  scheduledPickupAt,
  returnPickupAt,
  timeZone,
}: Pick<
  Appointment,
  'scheduledPickupAt' | 'returnPickupAt' | 'timeZone'
>): ReturnValues {
  const { date, time } = toDateAndTimeTexts(returnPickupAt, timeZone);
  const pickupDate = toDateAndTimeTexts(scheduledPickupAt, timeZone).date;
  return { returnDate: date === pickupDate ? '' : date, returnPickupAt: time };
}

function requireAfter(
  time: ParseResult<string>,
  earliestMs: number,
  error: string,
): ParseResult<string> {
  return time.value && Date.parse(time.value) <= earliestMs ? { error } : time;
}

export function parsePickup(values: PickupValues, clock: Clock) {
  const { date, time } = parseDateAndTime(
    values.pickupDate,
    values.scheduledPickupAt,
    clock,
  );
  return {
    pickupDate: discardValue(date),
    scheduledPickupAt: requireAfter(
      time,
      clock.nowMs,
      'That time has already passed.',
    ),
  };
}

/** No time means that the patient will call. No date means the day of `pickupAt`. */
export function parseReturn(
  values: ReturnValues,
  pickupAt: string | undefined,
  clock: Clock,
): {
  returnDate: ParseResult<undefined>;
  returnPickupAt: ParseResult<string | null>;
} {
  if (!values.returnPickupAt.trim() || !pickupAt) {
    return {
      returnDate: { value: undefined },
      returnPickupAt: { value: null },
    };
  }
  const dateText =
    values.returnDate.trim() || getDateInZone(pickupAt, clock.timeZone);
  const { date, time } = parseDateAndTime(
    dateText,
    values.returnPickupAt,
    clock,
  );
  return {
    returnDate: discardValue(date),
    returnPickupAt: requireAfter(
      time,
      Date.parse(pickupAt),
      'The return must be after the pickup.',
    ),
  };
}

export function parseDeadline(
  values: DeadlineValues,
  pickupAt: string | undefined,
  clock: Clock,
) {
  const pickupMs = pickupAt ? Date.parse(pickupAt) : Infinity;
  const isCustom = values.deadlinePreset === 'custom';
  const presetMs =
    values.deadlinePreset === 'auto'
      ? Math.min((pickupMs - clock.nowMs) / 2, DAY_MS)
      : Number(values.deadlinePreset) * MINUTE_MS;
  const { date, time } = isCustom
    ? parseDateAndTime(values.deadlineDate, values.bidDeadline, clock)
    : {
        date: { value: '' },
        time: { value: new Date(clock.nowMs + presetMs).toISOString() },
      };
  const isTooLate = time.value && Date.parse(time.value) >= pickupMs;
  const bidDeadline: ParseResult<string> = isTooLate
    ? { error: 'Bidding must close before the pickup.' }
    : requireAfter(time, clock.nowMs, 'That time has already passed.');
  // A preset has no time field, so its error belongs to the preset's own field.
  const deadlinePreset: ParseResult<string> = isCustom
    ? { value: '' }
    : bidDeadline;
  return {
    deadlinePreset: discardValue(deadlinePreset),
    deadlineDate: discardValue(date),
    bidDeadline,
  };
}
