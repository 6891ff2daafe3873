import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { formatCommitment } from '../../i18n/appointmentFormats';
import type { FullOffer } from '../../types/api';
import { getConflicts } from './bidFormRules';

interface OverlapNoticeProps {
  offer: FullOffer;
  vehicleId: string;
}

/** Warns of other commitments at the same time. It never blocks the bid. */
export function OverlapNotice({ offer, vehicleId }: OverlapNoticeProps) {
  const { t } = useTranslation();
  const conflicts = getConflicts(offer, vehicleId);
  if (conflicts.length === 0) {
    return null;
  }
  const needsInterpreter = conflicts.some(item => item.needsSameInterpreter);
  return (
    <Notice
      tone="warning"
      icon="calendar-alert"
      title={t(
        needsInterpreter ? 'bid.overlapInterpreter' : 'bid.overlapVehicle',
      )}
      message={conflicts.map(item => formatCommitment(t, item)).join('\n')}
    />
  );
}
