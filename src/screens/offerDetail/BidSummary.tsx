import { useTranslation } from 'react-i18next';

import { BID_APPEARANCES } from '../../components/appearances';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DetailRow } from '../../components/DetailRow';
import { SplitRow } from '../../components/SplitRow';
import { useVehicles } from '../../hooks/useVehicles';
import { formatVehicleWithPlate } from '../../i18n/appointmentFormats';
import type { Bid, OfferSummary } from '../../types/api';
import { formatUsd } from '../../utils/money';
import { BidRate } from './BidRate';

export function BidSummary({ offer, bid }: { offer: OfferSummary; bid: Bid }) {
  const { t } = useTranslation();
  const vehicle = useVehicles().data?.find(({ id }) => id === bid.vehicleId);
  return (
    <Card>
      <SplitRow>
        <AppText variant="label" role="heading">
          {t('bid.amount')}
        </AppText>
        <Chip
          {...BID_APPEARANCES[bid.status]}
          label={t(`bid.statuses.${bid.status}`)}
        />
      </SplitRow>
      <SplitRow align="baseline">
        <AppText variant="display" isNumeric>
          {formatUsd(bid.amountCents)}
        </AppText>
        <BidRate offer={offer} amountCents={bid.amountCents} />
      </SplitRow>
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
