import { useTranslation } from 'react-i18next';

import { getTrackingStatus, selectPendingCount } from '../stores/tripStore';
import { useIsOnline, useTripState } from './useServices';

export function useTrackingStatus() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const status = useTripState(state => getTrackingStatus(state, isOnline));
  const label = useTripState(state =>
    status === 'offline'
      ? t(isOnline ? 'tracking.notUploading' : 'tracking.offline', {
          count: selectPendingCount(state),
        })
      : t(`tracking.${status}`),
  );
  return { status, label };
}
