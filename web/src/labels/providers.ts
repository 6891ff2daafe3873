import { mdiAccountCancelOutline, mdiCheck, mdiDeleteOutline } from '@mdi/js';
import type { Schemas } from '../api/types';
import type { BadgeProps } from '../components/Badge';
import { joinParts } from '../utils/format';
import { SERVICE_TYPES } from './appointments';
import { getLanguageName } from './languages';

type Provider = Schemas['StaffProviderSummary'];
type Vehicle = Schemas['VehicleOutput'];

export function getProviderBadge({ status, erasedAt }: Provider): BadgeProps {
  if (erasedAt) {
    return { label: 'Erased', icon: mdiDeleteOutline };
  }
  return status === 'active'
    ? { label: 'Active', icon: mdiCheck, tone: 'success' }
    : { label: 'Suspended', icon: mdiAccountCancelOutline, tone: 'danger' };
}

export function describeOnTimeRecord({
  onTimeCount,
  arrivalCount,
}: Provider): string {
  return arrivalCount === 0
    ? 'No trips yet'
    : `${Math.round((100 * onTimeCount) / arrivalCount)}% on time (${onTimeCount} of ${arrivalCount})`;
}

export function listServices(services: Schemas['ProviderService'][]): string {
  return services.map(service => SERVICE_TYPES[service].label).join(', ');
}

export function listLanguages(codes: string[]): string {
  return codes.map(getLanguageName).join(', ');
}

export function formatVehicleName({ color, make, model }: Vehicle): string {
  return `${color} ${make} ${model}`;
}

export function describeVehicle({
  plate,
  capacity,
  wheelchairAccessible,
  stretcherCapable,
}: Vehicle): string {
  return joinParts(
    plate,
    `Seats ${capacity}`,
    wheelchairAccessible && 'Wheelchair',
    stretcherCapable && 'Stretcher',
  );
}
