import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { VehicleSelect } from '../../components/VehicleSelect';
import { useChangeAssignmentVehicle } from '../../hooks/useAssignments';
import { useIsOnline } from '../../hooks/useServices';
import { useVehicles } from '../../hooks/useVehicles';
import type { Assignment, Vehicle } from '../../types/api';
import { getVehicleMismatch } from '../../utils/appointment';

interface ChangeVehicleSheetProps {
  assignment: Assignment;
  currentVehicle: Vehicle;
  onClose(): void;
}

export function ChangeVehicleSheet({
  assignment,
  currentVehicle,
  onClose,
}: ChangeVehicleSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const vehiclesQuery = useVehicles();
  const changeVehicle = useChangeAssignmentVehicle(assignment.id);
  const [vehicleId, setVehicleId] = useState(currentVehicle.id);
  const vehicles = vehiclesQuery.data ?? [currentVehicle];
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const isValid = vehicle && !getVehicleMismatch(vehicle, assignment.mobility);

  function saveVehicle() {
    if (vehicleId === currentVehicle.id) {
      onClose();
    } else {
      changeVehicle.mutate(vehicleId, { onSuccess: onClose });
    }
  }

  return (
    <ConfirmSheet
      icon="van-passenger"
      title={t('assignment.changeVehicle')}
      message={t('assignment.changeVehicleMessage')}
      action={{
        label: t('vehicle.save'),
        isDisabled: !isValid || !isOnline,
        isLoading: changeVehicle.isPending,
        onPress: saveVehicle,
      }}
      onClose={onClose}
    >
      <VehicleSelect
        vehicles={vehicles}
        mobility={assignment.mobility}
        vehicleId={vehicleId}
        onChange={setVehicleId}
      />
      {isOnline ? (
        <ErrorNotice error={changeVehicle.error ?? vehiclesQuery.error} />
      ) : (
        <Notice tone="warning" message={t('common.needsConnection')} />
      )}
    </ConfirmSheet>
  );
}
