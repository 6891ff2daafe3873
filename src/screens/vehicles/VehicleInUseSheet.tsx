import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { MenuRow } from '../../components/MenuRow';
import { useVehicleCommitments } from '../../hooks/useVehicles';
import { formatCommitment } from '../../i18n/appointmentFormats';
import type { Commitment } from '../../types/api';

interface VehicleInUseSheetProps {
  vehicleId: string;
  message: string;
  onClose(): void;
}

/** Names the bids and assignments behind a `vehicle_in_use` refusal, and links to each. */
export function VehicleInUseSheet({
  vehicleId,
  message,
  onClose,
}: VehicleInUseSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commitments = useVehicleCommitments(vehicleId);

  function openCommitment({ kind, appointmentId }: Commitment) {
    onClose();
    navigation.navigate(kind === 'bid' ? 'OfferDetail' : 'AssignmentDetail', {
      appointmentId,
    });
  }

  return (
    <ConfirmSheet
      icon="lock-outline"
      tone="warning"
      title={t('vehicle.inUseTitle')}
      message={message}
      action={{ label: t('common.close'), onPress: onClose }}
      secondaryAction={null}
      onClose={onClose}
    >
      <ErrorNotice error={commitments.error} />
      <View>
        {commitments.data?.map(commitment => (
          <MenuRow
            key={commitment.appointmentId}
            icon={
              commitment.kind === 'bid'
                ? 'tag-outline'
                : 'calendar-check-outline'
            }
            title={formatCommitment(t, commitment)}
            subtitle={`${commitment.pickupArea} → ${commitment.destArea}`}
            onPress={() => openCommitment(commitment)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
