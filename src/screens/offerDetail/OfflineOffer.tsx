import { useTranslation } from 'react-i18next';

import { ActionDock } from '../../components/ActionDock';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { useHasPassed } from '../../hooks/useClockValue';
import type { OfferSummary } from '../../types/api';
import { BidAmount } from './BidAmount';
import { OfferSummaryCard } from './OfferSummaryCard';
import { OutcomeNotice } from './OutcomeNotice';

/** What a list row knows about an offer whose detail is not cached. */
export function OfflineOffer({ offer }: { offer: OfferSummary }) {
  const { t } = useTranslation();
  const { bidStatus, bidAmountCents } = offer;
  const isClosed =
    useHasPassed(offer.bidDeadline) || offer.status !== 'offered';
  return (
    <>
      <ScrollBody>
        {isClosed && <OutcomeNotice offer={offer} />}
        <OfferSummaryCard offer={offer} />
        {bidStatus !== null && bidAmountCents !== null && (
          <Card>
            <BidAmount
              offer={offer}
              status={bidStatus}
              amountCents={bidAmountCents}
            />
          </Card>
        )}
        {!isClosed && (
          <Notice
            tone="neutral"
            icon="map-outline"
            message={t('offer.addressesOffline')}
          />
        )}
      </ScrollBody>
      {!isClosed && (
        <ActionDock hint={t('offers.offlineSubtitle')}>
          <Button
            label={t(bidStatus === 'placed' ? 'bid.edit' : 'bid.submit')}
            isDisabled
            onPress={() => {}}
          />
        </ActionDock>
      )}
    </>
  );
}
