import { useTranslation } from 'react-i18next';

import { BID_APPEARANCES } from '../../components/appearances';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { SplitRow } from '../../components/SplitRow';
import type { BidStatus, OfferSummary } from '../../types/api';
import { formatUsd } from '../../utils/money';
import { BidRate } from './BidRate';

interface BidAmountProps {
  offer: OfferSummary;
  status: BidStatus;
  amountCents: number;
}

/** A bid's status, amount and rate, as rows of a card. */
export function BidAmount({ offer, status, amountCents }: BidAmountProps) {
  const { t } = useTranslation();
  return (
    <>
      <SplitRow>
        <AppText variant="label" role="heading">
          {t('bid.amount')}
        </AppText>
        <Chip
          {...BID_APPEARANCES[status]}
          label={t(`bid.statuses.${status}`)}
        />
      </SplitRow>
      <SplitRow align="baseline">
        <AppText variant="display" isNumeric>
          {formatUsd(amountCents)}
        </AppText>
        <BidRate offer={offer} amountCents={amountCents} />
      </SplitRow>
    </>
  );
}
