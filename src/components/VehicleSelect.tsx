import { useTranslation } from 'react-i18next';

import { formatVehicleWithPlate } from '../i18n/appointmentFormats';
import type { Mobility, Vehicle } from '../types/api';
import { getVehicleMismatch } from '../utils/appointment';
import { SelectField } from './SelectField';

interface VehicleSelectProps {
  vehicles: Vehicle[];
  mobility: Mobility;
  vehicleId: string;
  onChange(vehicleId: string): void;
  error?: string;
  isReadOnly?: boolean;
}

/** Explains a mismatch with the patient's `mobility` as soon as the vehicle is selected. */
export function VehicleSelect({
  vehicles,
  mobility,
  vehicleId,
  error,
  ...selectProps
}: VehicleSelectProps) {
  const { t } = useTranslation();
  const selectedVehicle = vehicles.find(vehicle => vehicle.id === vehicleId);
  const mismatch =
    selectedVehicle && getVehicleMismatch(selectedVehicle, mobility);
  return (
    <SelectField
      label={t('bid.vehicle')}
      placeholder={t('bid.chooseVehicle')}
      options={vehicles.map(vehicle => ({
        value: vehicle.id,
        label: formatVehicleWithPlate(t, vehicle),
      }))}
      value={vehicleId}
      error={mismatch ? t(`errors.codes.${mismatch}`) : error}
      {...selectProps}
    />
  );
}
