import { useTranslation } from 'react-i18next';

import { formatTime } from '../i18n/dateFormats';
import { joinParts } from '../i18n/quantityFormats';
import type { AppointmentFacts } from '../utils/appointment';
import { InfoRow } from './InfoRow';

export function ReturnRideRow({ facts }: { facts: AppointmentFacts }) {
  const { t } = useTranslation();
  const { returnPickupAt, zoneAbbreviations } = facts;
  const time = returnPickupAt
    ? formatTime(t, returnPickupAt, zoneAbbreviations)
    : t('appointment.willCall');
  return (
    <InfoRow
      icon="swap-horizontal"
      title={joinParts(t('appointment.returnRide'), time)}
      subtitle={t('appointment.returnIncluded')}
    />
  );
}
