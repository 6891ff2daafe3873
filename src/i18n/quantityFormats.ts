import type { TFunction } from 'i18next';

import type { DistanceUnit } from '../stores/settingsStore';
import { formatUsd } from '../utils/money';
import {
  DAY_MS,
  formatTimer,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../utils/time';

const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

/** "12 km", with one decimal below 10. */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = distanceKm / KM_PER_UNIT[unit];
  return `${Number(distance.toFixed(distance < 10 ? 1 : 0))} ${unit}`;
}

/** "$8.33 / km". `distanceKm` must be positive. */
export function formatDistanceRate(
  amountCents: number,
  distanceKm: number,
  unit: DistanceUnit,
): string {
  const rateCents = Math.round((amountCents * KM_PER_UNIT[unit]) / distanceKm);
  return `${formatUsd(rateCents)} / ${unit}`;
}

/** "24 min", "2 h" or "1 h 30 min" */
export function formatDuration(t: TFunction, durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) {
    return t('duration.minutes', { minutes });
  }
  return minutes === 0
    ? t('duration.hours', { hours })
    : t('duration.hoursMinutes', { hours, minutes });
}

/** Rounds down to the largest unit: "42 min", "5 h" or "1 d". */
function formatCoarseDuration(t: TFunction, durationMs: number): string {
  if (durationMs < HOUR_MS) {
    return t('duration.minutes', {
      minutes: Math.floor(durationMs / MINUTE_MS),
    });
  }
  return durationMs < DAY_MS
    ? t('duration.hours', { hours: Math.floor(durationMs / HOUR_MS) })
    : t('duration.days', { days: Math.floor(durationMs / DAY_MS) });
}

/** "8:42" within the last hour. Seconds round up, so the text reads 0:00 only at zero. */
export function formatCountdown(t: TFunction, remainingMs: number): string {
  return remainingMs < HOUR_MS
    ? formatTimer(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS)
    : formatCoarseDuration(t, remainingMs);
}

export function formatAge(t: TFunction, ageMs: number): string {
  return ageMs < MINUTE_MS
    ? t('duration.justNow')
    : t('duration.ago', { duration: formatCoarseDuration(t, ageMs) });
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
