import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import {
  ConfirmSheet,
  type ConfirmSheetProps,
} from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { hasErrorCode } from '../../hooks/useErrorText';
import { useIsOnline } from '../../hooks/useServices';
import { useDeleteVehicle } from '../../hooks/useVehicles';
import { formatVehicleWithPlate } from '../../i18n/appointmentFormats';
import type { Vehicle } from '../../types/api';
import { getInUseSheetProps } from './vehicleInUse';

interface DeleteVehicleActionProps {
  vehicle: Vehicle;
  onDeleted(): void;
}

export function DeleteVehicleAction({
  vehicle,
  onDeleted,
}: DeleteVehicleActionProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deletion = useDeleteVehicle();
  const [isOpen, setIsOpen] = useState(false);
  const isInUse = hasErrorCode(deletion.error, 'vehicle_in_use');

  function closeSheet() {
    setIsOpen(false);
    deletion.reset();
  }

  // One sheet shows both states, because iOS cannot present a modal while it dismisses another.
  const sheetProps: ConfirmSheetProps = isInUse
    ? getInUseSheetProps(t, t('vehicle.inUseDelete'), {
        vehicleId: vehicle.id,
        onClose: closeSheet,
      })
    : {
        icon: 'delete-outline',
        tone: 'danger',
        title: t('vehicle.deleteTitle'),
        message: t('vehicle.deleteMessage', {
          name: formatVehicleWithPlate(t, vehicle),
        }),
        action: {
          label: t('vehicle.deleteConfirm'),
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(vehicle.id, { onSuccess: onDeleted }),
        },
        onClose: closeSheet,
        children: <ErrorNotice error={deletion.error} />,
      };

  return (
    <>
      <Button
        variant="dangerText"
        icon="delete-outline"
        label={t('vehicle.delete')}
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !deletion.isSuccess && <ConfirmSheet {...sheetProps} />}
    </>
  );
}
