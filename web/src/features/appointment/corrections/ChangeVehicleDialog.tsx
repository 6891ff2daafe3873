import { changeVehicle } from '../../../api/appointments';
import { describeError } from '../../../api/errors';
import { useProvider } from '../../../api/providers';
import { Banner } from '../../../components/Banner';
import { ReasonField, SelectField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import { useDialogForm } from '../../../components/form/useDialogForm';
import { describeVehicle, formatVehicleName } from '../../../labels/providers';
import { combineResults, requireValue } from '../../../parsing/result';
import { parseReason } from '../../../parsing/text';
import { joinParts } from '../../../utils/format';
import type { CorrectionProps } from './types';

export function ChangeVehicleDialog({ appointment, onClose }: CorrectionProps) {
  const provider = useProvider(appointment.providerId ?? '');
  const options = provider.data?.vehicles
    .filter(vehicle => vehicle.id !== appointment.vehicle?.id)
    .map(vehicle => ({
      value: vehicle.id,
      label: joinParts(formatVehicleName(vehicle), describeVehicle(vehicle)),
    }));
  const form = useDialogForm({
    defaultValues: { vehicleId: '', reason: '' },
    parse: values =>
      combineResults({
        vehicleId: requireValue(values.vehicleId, 'Choose a vehicle.'),
        reason: parseReason(values.reason),
      }),
    submit: change => changeVehicle(appointment.id, change),
    successMessage: 'Vehicle changed.',
    onClose,
  });

  return (
    <FormDialog
      title="Change vehicle"
      description="A patient who had a notice gets a new one."
      submitLabel="Change vehicle"
      isBlocked={options?.length === 0}
      form={form}
      onClose={onClose}
    >
      {provider.error && (
        <Banner tone="danger">{describeError(provider.error)}</Banner>
      )}
      {options?.length === 0 && (
        <Banner tone="warning">
          This provider has no other vehicle. Ask them to add it in the app.
        </Banner>
      )}
      <SelectField
        form={form}
        name="vehicleId"
        label="New vehicle"
        placeholder={options ? 'Choose a vehicle' : 'Loading…'}
        options={options ?? []}
      />
      <ReasonField form={form} name="reason" />
    </FormDialog>
  );
}
