import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { useVehicles } from '../../hooks/useVehicles';
import { formatVehicleWithPlate } from '../../i18n/appointmentFormats';
import type { Bid, OfferSummary } from '../../types/api';
import { BidAmount } from './BidAmount';

export function BidSummary({ offer, bid }: { offer: OfferSummary; bid: Bid }) {
  const { t } = useTranslation();
  const vehicle = useVehicles().data?.find(({ id }) => id === bid.vehicleId);
  return (
    <Card>
      <BidAmount
        offer={offer}
        status={bid.status}
        amountCents={bid.amountCents}
      />
      {vehicle && (
        <DetailRow
          label={t('bid.vehicle')}
          value={formatVehicleWithPlate(t, vehicle)}
        />
      )}
      {bid.note !== '' && (
        <DetailRow label={t('bid.noteLabel')} value={bid.note} />
      )}
    </Card>
  );
}
