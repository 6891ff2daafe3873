import { useTranslation } from 'react-i18next';

import { formatRelativeDay } from '../i18n/dateFormats';
import { getDayOffset } from '../utils/time';
import { useClockValue } from './useClockValue';

/** Formats the day of `isoTime`, such as "Tomorrow, Tue Jan 12", and updates at midnight. */
export function useRelativeDay(isoTime: string): string {
  const { t } = useTranslation();
  const dayOffset = useClockValue(nowMs => getDayOffset(isoTime, nowMs));
  return formatRelativeDay(t, isoTime, dayOffset);
}
