import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionDock } from '../../components/ActionDock';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ScrollBody } from '../../components/ScrollBody';
import { useHasPassed } from '../../hooks/useClockValue';
import { useNearTime } from '../../hooks/useNearTime';
import { useWithdrawBid } from '../../hooks/useOffers';
import { useIsOnline } from '../../hooks/useServices';
import type { Bid, FullOffer } from '../../types/api';
import { BidSummary } from './BidSummary';
import { OfferOverview } from './OfferOverview';
import { OutcomeNotice } from './OutcomeNotice';
import { OverlapNotice } from './OverlapNotice';

function WithdrawSheet(props: { appointmentId: string; onClose(): void }) {
  const { t } = useTranslation();
  const withdraw = useWithdrawBid(props.appointmentId);
  return (
    <ConfirmSheet
      icon="undo-variant"
      tone="danger"
      title={t('bid.withdrawTitle')}
      message={t('bid.withdrawMessage')}
      action={{
        label: t('bid.withdrawConfirm'),
        isLoading: withdraw.isPending,
        onPress: withdraw.mutate,
      }}
      secondaryAction={{ label: t('bid.keep'), onPress: props.onClose }}
      onClose={props.onClose}
    >
      <ErrorNotice error={withdraw.error} />
    </ConfirmSheet>
  );
}

interface PlacedBidProps {
  offer: FullOffer;
  bid: Bid;
  onEdit(): void;
}

export function PlacedBid({ offer, bid, onEdit }: PlacedBidProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isClosed = useHasPassed(offer.bidDeadline);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const time = useNearTime(offer.bidDeadline, offer.zoneAbbreviations);
  const hint = isOnline
    ? t('bid.editableUntil', { time })
    : t('offers.offlineSubtitle');

  return (
    <>
      <ScrollBody>
        <OfferOverview offer={offer}>
          <BidSummary offer={offer} bid={bid} />
          <OverlapNotice offer={offer} vehicleId={bid.vehicleId ?? ''} />
        </OfferOverview>
      </ScrollBody>
      {isClosed ? (
        <ActionDock>
          <OutcomeNotice offer={offer} />
        </ActionDock>
      ) : (
        <ActionDock hint={hint}>
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={t('bid.edit')}
            isDisabled={!isOnline}
            onPress={onEdit}
          />
          <Button
            variant="dangerText"
            label={t('bid.withdraw')}
            isDisabled={!isOnline}
            onPress={() => setIsWithdrawing(true)}
          />
        </ActionDock>
      )}
      {isWithdrawing && !isClosed && (
        <WithdrawSheet
          appointmentId={offer.appointmentId}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </>
  );
}
