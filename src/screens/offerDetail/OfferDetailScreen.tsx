import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { useOffer } from '../../hooks/useOffers';
import type { RouteProps } from '../../navigation/routes';
import { BidEditor } from './BidEditor';
import { ClosedOffer } from './ClosedOffer';
import { PlacedBid } from './PlacedBid';

export function OfferDetailScreen({ route }: RouteProps<'OfferDetail'>) {
  const { t } = useTranslation();
  const query = useOffer(route.params.appointmentId);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <QueryScreen title={t('offer.title')} query={query}>
      {offer => {
        if (offer.visibility === 'redacted') {
          return <ClosedOffer offer={offer} />;
        }
        if (offer.bid?.status === 'placed' && !isEditing) {
          return (
            <PlacedBid
              offer={offer}
              bid={offer.bid}
              onEdit={() => setIsEditing(true)}
            />
          );
        }
        return <BidEditor offer={offer} onClose={() => setIsEditing(false)} />;
      }}
    </QueryScreen>
  );
}
