import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionDock } from '../../components/ActionDock';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useServices';
import { joinParts } from '../../i18n/quantityFormats';
import type { FullOffer } from '../../types/api';
import { formatUsd } from '../../utils/money';
import { OutcomeNotice } from './OutcomeNotice';

interface BidDockProps {
  offer: FullOffer;
  amountCents: number | null;
  needsVehicle: boolean;
  isClosed: boolean;
  submission: { isPending: boolean; error: Error | null };
  onSubmit(): void;
  onCancel(): void;
}

export function BidDock({
  offer,
  amountCents,
  needsVehicle,
  isClosed,
  submission,
  onSubmit,
  onCancel,
}: BidDockProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (needsVehicle && !isClosed) {
    return (
      <ActionDock>
        <Notice
          tone="primary"
          icon="van-passenger"
          title={t('bid.addVehicleFirst')}
          message={t('bid.addVehicleMessage')}
        />
        <Button
          icon="plus"
          label={t('vehicles.add')}
          onPress={() => navigation.navigate('VehicleForm', {})}
        />
      </ActionDock>
    );
  }

  return (
    <ActionDock
      hint={isOnline || isClosed ? undefined : t('offers.offlineSubtitle')}
    >
      {isClosed ? (
        <OutcomeNotice offer={offer} />
      ) : (
        <ErrorNotice error={submission.error} />
      )}
      <Button
        label={joinParts(
          t('bid.submit'),
          amountCents !== null && formatUsd(amountCents),
        )}
        isDisabled={isClosed || !isOnline}
        isLoading={submission.isPending}
        onPress={onSubmit}
      />
      {offer.bid?.status === 'placed' && (
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      )}
    </ActionDock>
  );
}
