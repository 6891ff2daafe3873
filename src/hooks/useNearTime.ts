import { useTranslation } from 'react-i18next';

import { formatNearTime, type ZoneAbbreviations } from '../i18n/dateFormats';
import { useClockValue } from './useClockValue';

/** Formats `isoTime`, and drops its date once that day has come. */
export function useNearTime(isoTime: string, zones: ZoneAbbreviations): string {
  const { t } = useTranslation();
  return useClockValue(nowMs => formatNearTime(t, isoTime, nowMs, zones));
}
