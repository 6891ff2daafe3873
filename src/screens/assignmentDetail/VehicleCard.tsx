import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getVehicleIcon } from '../../components/appearances';
import { Card } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { useHasPassed } from '../../hooks/useClockValue';
import { useNearTime } from '../../hooks/useNearTime';
import { formatVehicleName } from '../../i18n/appointmentFormats';
import type { AppointmentStatus, Assignment } from '../../types/api';
import { ChangeVehicleSheet } from './ChangeVehicleSheet';

interface VehicleCardProps {
  assignment: Assignment;
  status: AppointmentStatus;
}

export function VehicleCard({ assignment, status }: VehicleCardProps) {
  const { t } = useTranslation();
  const { vehicle, vehicleChangeAllowedUntil, zoneAbbreviations } = assignment;
  const [isChanging, setIsChanging] = useState(false);
  const isLocked = useHasPassed(vehicleChangeAllowedUntil);
  const time = useNearTime(vehicleChangeAllowedUntil, zoneAbbreviations);
  if (!vehicle) {
    return null;
  }

  const canChange = status === 'awarded' && !isLocked;
  const limit = isLocked
    ? t('assignment.vehicleLockedSince', { time })
    : t('assignment.vehicleChangeUntil', { time });
  return (
    <Card hasRows>
      <MenuRow
        icon={getVehicleIcon(vehicle)}
        title={formatVehicleName(t, vehicle)}
        subtitle={
          status === 'awarded' ? `${vehicle.plate}\n${limit}` : vehicle.plate
        }
        onPress={canChange ? () => setIsChanging(true) : undefined}
      />
      {isChanging && (
        <ChangeVehicleSheet
          assignment={assignment}
          currentVehicle={vehicle}
          onClose={() => setIsChanging(false)}
        />
      )}
    </Card>
  );
}
