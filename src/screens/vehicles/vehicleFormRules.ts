import type { TFunction } from 'i18next';

import type { Rules, Vehicle, VehicleInput } from '../../types/api';

export interface VehicleFormValues {
  make: string;
  model: string;
  color: string;
  plate: string;
  capacity: string;
  wheelchairAccessible: boolean;
  stretcherCapable: boolean;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function getInitialValues(vehicle?: Vehicle): VehicleFormValues {
  return {
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    color: vehicle?.color ?? '',
    plate: vehicle?.plate ?? '',
    capacity: vehicle?.capacity.toString() ?? '',
    wheelchairAccessible: vehicle?.wheelchairAccessible ?? false,
    stretcherCapable: vehicle?.stretcherCapable ?? false,
  };
}

/** `capacity` is NaN unless its text is a whole number. */
export function toVehicleInput(values: VehicleFormValues): VehicleInput {
  const capacity = values.capacity.trim();
  return {
    ...values,
    make: collapseWhitespace(values.make),
    model: collapseWhitespace(values.model),
    color: collapseWhitespace(values.color),
    plate: collapseWhitespace(values.plate).toUpperCase(),
    capacity: /^\d+$/.test(capacity) ? Number(capacity) : NaN,
  };
}

export function validateVehicle(
  t: TFunction,
  values: VehicleFormValues,
  rules: Rules,
) {
  const vehicle = toVehicleInput(values);

  function validateText(name: 'make' | 'model' | 'color') {
    const max = rules.vehicleTextMaxLength;
    if (vehicle[name] === '') {
      return t(`vehicle.required.${name}`);
    }
    return vehicle[name].length > max
      ? t('vehicle.textTooLong', { max })
      : undefined;
  }

  function validateRange(
    key: 'vehicle.plateInvalid' | 'vehicle.capacityInvalid',
    value: number,
    { min, max }: { min: number; max: number },
  ) {
    return value >= min && value <= max ? undefined : t(key, { min, max });
  }

  return {
    make: validateText('make'),
    model: validateText('model'),
    color: validateText('color'),
    plate: validateRange('vehicle.plateInvalid', vehicle.plate.length, {
      min: rules.plateMinLength,
      max: rules.plateMaxLength,
    }),
    capacity: validateRange('vehicle.capacityInvalid', vehicle.capacity, {
      min: rules.vehicleMinCapacity,
      max: rules.vehicleMaxCapacity,
    }),
  };
}
