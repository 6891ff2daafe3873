import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useBids, useOfferCounts, useOffers } from '../../hooks/useOffers';
import { useIsOnline } from '../../hooks/useServices';
import { joinParts } from '../../i18n/quantityFormats';
import type { TabParams } from '../../navigation/routes';
import type { OfferCounts } from '../../types/api';
import { InboxButton } from './InboxButton';
import { OfferCard } from './OfferCard';

const SEGMENTS = ['open', 'myBids'] as const;

function useSubtitle(counts: OfferCounts | undefined): string {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return t('offers.offlineSubtitle');
  }
  if (!counts?.openCount) {
    return t('offers.subtitle');
  }
  return joinParts(
    t('offers.openCount', { count: counts.openCount }),
    counts.closingSoonCount > 0 &&
      t('offers.closingSoonCount', { count: counts.closingSoonCount }),
  );
}

export function OffersScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Offers'>) {
  const { t } = useTranslation();
  const segment = route.params?.segment ?? 'open';
  const offers = useOffers();
  const bids = useBids();
  const counts = useOfferCounts();
  const subtitle = useSubtitle(counts.data);

  return (
    <Screen updatedAtMs={(segment === 'open' ? offers : bids).dataUpdatedAt}>
      <PageHeading title={t('tabs.Offers')} subtitle={subtitle}>
        <InboxButton />
      </PageHeading>
      <Segments
        values={SEGMENTS}
        selectedValue={segment}
        getLabel={value => t(`offers.${value}`)}
        onSelect={value => navigation.setParams({ segment: value })}
      />
      {segment === 'open' && (
        <PagedList
          testID="offers-list"
          query={offers}
          companionQuery={counts}
          getKey={offer => offer.appointmentId}
          renderItem={({ item }) => <OfferCard offer={item} />}
          emptyState={
            <MessageState
              icon="tag-search-outline"
              title={t('offers.emptyTitle')}
              message={t('offers.emptyMessage')}
            />
          }
        />
      )}
      {segment === 'myBids' && (
        <PagedList
          testID="bids-list"
          query={bids}
          getKey={bid => bid.id}
          renderItem={({ item }) => <OfferCard offer={item.offer} />}
          emptyState={
            <MessageState
              icon="gavel"
              title={t('offers.noBidsTitle')}
              message={t('offers.noBidsMessage')}
            />
          }
        />
      )}
    </Screen>
  );
}
