import { useTranslation } from 'react-i18next';

import { formatNearTime } from '../i18n/dateFormats';
import { toPhoneIsoTime } from '../utils/time';

/** Returns a formatter for a query's `dataUpdatedAt`, which react-query stamps with `Date.now()`. */
export function useFormatUpdatedAt(): (updatedAtMs: number) => string {
  const { t } = useTranslation();
  return updatedAtMs =>
    formatNearTime(t, toPhoneIsoTime(updatedAtMs), Date.now());
}
