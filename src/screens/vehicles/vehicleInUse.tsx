import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ConfirmSheetProps } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { MenuRow } from '../../components/MenuRow';
import { useVehicleCommitments } from '../../hooks/useVehicles';
import { formatCommitment } from '../../i18n/appointmentFormats';
import type { Commitment } from '../../types/api';

interface CommitmentListProps {
  vehicleId: string;
  onClose(): void;
}

function CommitmentList({ vehicleId, onClose }: CommitmentListProps) {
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
    <View>
      <ErrorNotice error={commitments.error} />
      {commitments.data?.map(commitment => (
        <MenuRow
          key={commitment.appointmentId}
          icon={
            commitment.kind === 'bid' ? 'tag-outline' : 'calendar-check-outline'
          }
          title={formatCommitment(t, commitment)}
          subtitle={`${commitment.pickupArea} → ${commitment.destArea}`}
          onPress={() => openCommitment(commitment)}
        />
      ))}
    </View>
  );
}

/** Describes the sheet that names the bids and assignments behind a `vehicle_in_use` refusal. */
export function getInUseSheetProps(
  t: TFunction,
  message: string,
  listProps: CommitmentListProps,
): ConfirmSheetProps {
  const { onClose } = listProps;
  return {
    icon: 'lock-outline',
    tone: 'warning',
    title: t('vehicle.inUseTitle'),
    message,
    action: {
      variant: 'secondary',
      label: t('common.close'),
      onPress: onClose,
    },
    secondaryAction: null,
    onClose,
    children: <CommitmentList {...listProps} />,
  };
}
