import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { hasErrorCode } from '../../hooks/useErrorText';
import { useIsOnline } from '../../hooks/useServices';
import { useDeleteVehicle } from '../../hooks/useVehicles';
import { formatVehicleWithPlate } from '../../i18n/appointmentFormats';
import type { Vehicle } from '../../types/api';
import { VehicleInUseSheet } from './VehicleInUseSheet';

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

  return (
    <>
      <Button
        variant="dangerText"
        icon="delete-outline"
        label={t('vehicle.delete')}
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isInUse && (
        <VehicleInUseSheet
          vehicleId={vehicle.id}
          message={t('vehicle.inUseDelete')}
          onClose={closeSheet}
        />
      )}
      {isOpen && !isInUse && !deletion.isSuccess && (
        <ConfirmSheet
          icon="delete-outline"
          tone="danger"
          title={t('vehicle.deleteTitle')}
          message={t('vehicle.deleteMessage', {
            name: formatVehicleWithPlate(t, vehicle),
          })}
          action={{
            label: t('vehicle.deleteConfirm'),
            isLoading: deletion.isPending,
            onPress: () =>
              deletion.mutate(vehicle.id, { onSuccess: onDeleted }),
          }}
          onClose={closeSheet}
        >
          <ErrorNotice error={deletion.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
