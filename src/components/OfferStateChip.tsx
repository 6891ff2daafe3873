import { useTranslation } from 'react-i18next';

import type { OfferSummary } from '../types/api';
import { Chip } from './Chip';
import { CountdownChip } from './CountdownChip';

/** The countdown while the offer is open, otherwise how it ended. */
export function OfferStateChip({ offer }: { offer: OfferSummary }) {
  const { t } = useTranslation();
  if (offer.status === 'offered') {
    return <CountdownChip deadline={offer.bidDeadline} />;
  }
  // "Awarded" would read as the provider's own win.
  const isAwardedToOther =
    offer.status === 'awarded' && offer.bidStatus !== 'won';
  return (
    <Chip
      label={t(
        isAwardedToOther ? 'offer.closed' : `offer.statuses.${offer.status}`,
      )}
    />
  );
}
