import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { useListedOffer, useOffer } from '../../hooks/useOffers';
import { useIsOnline } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { BidEditor } from './BidEditor';
import { ClosedOffer } from './ClosedOffer';
import { OfflineOffer } from './OfflineOffer';
import { PlacedBid } from './PlacedBid';

export function OfferDetailScreen({ route }: RouteProps<'OfferDetail'>) {
  const { t } = useTranslation();
  const { appointmentId } = route.params;
  const query = useOffer(appointmentId);
  const listedOffer = useListedOffer(appointmentId);
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);

  if (!isOnline && !query.data && listedOffer) {
    return (
      <Screen title={t('offer.title')} updatedAtMs={listedOffer.updatedAtMs}>
        <OfflineOffer offer={listedOffer.item} />
      </Screen>
    );
  }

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
