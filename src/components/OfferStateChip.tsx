import { useTranslation } from 'react-i18next';

import type { OfferSummary } from '../types/api';
import { Chip } from './Chip';
import { CountdownChip } from './CountdownChip';

/** The countdown while the offer is open, otherwise how it ended. */
export function OfferStateChip({ offer }: { offer: OfferSummary }) {
  const { t } = useTranslation();
  return offer.status === 'offered' ? (
    <CountdownChip deadline={offer.bidDeadline} />
  ) : (
    <Chip label={t(`offer.statuses.${offer.status}`)} />
  );
}
