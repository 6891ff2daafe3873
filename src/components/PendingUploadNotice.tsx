import { useTranslation } from 'react-i18next';

import { useTripState } from '../hooks/useServices';
import { Notice } from './Notice';

/** Says that an ended trip's invoice waits for the upload of its queue. */
export function PendingUploadNotice(props: { appointmentId: string }) {
  const { t } = useTranslation();
  const count = useTripState(
    state => state.pendingCounts[props.appointmentId] ?? 0,
  );
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="primary"
      icon="cloud-upload-outline"
      message={t('trip.pendingUploads', { count })}
    />
  );
}
