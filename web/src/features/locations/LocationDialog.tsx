import { FormProvider } from 'react-hook-form';
import { saveLocation, useSavedLocations } from '../../api/locations';
import { TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { useDialogForm } from '../../components/form/useDialogForm';
import { combineResults } from '../../parsing/result';
import { parseLine } from '../../parsing/text';
import { parseStop, type toStopTexts } from './location';
import { PinMap } from './PinMap';
import { StopFields } from './StopFields';
import { usePin } from './usePin';

function LocationMap() {
  return (
    <div className="card card--list">
      <PinMap
        height={220}
        pins={[{ kind: 'pickup', label: 'Location', ...usePin('pickup') }]}
      />
    </div>
  );
}

export type LocationTexts = Partial<
  ReturnType<typeof toStopTexts> & { name: string }
>;

export function LocationDialog({
  initialTexts,
  onClose,
}: {
  initialTexts: LocationTexts;
  onClose: () => void;
}) {
  const savedLocations = useSavedLocations().data ?? [];
  const form = useDialogForm({
    defaultValues: {
      name: initialTexts.name ?? '',
      pickupAddress: initialTexts.address ?? '',
      pickupArea: initialTexts.area ?? '',
      pickupCoordinate: initialTexts.coordinate ?? '',
    },
    parse(values) {
      const stop = parseStop(
        values.pickupAddress,
        values.pickupArea,
        values.pickupCoordinate,
      );
      return combineResults({
        name: parseLine(values.name, 'Name this location.'),
        pickupAddress: stop.address,
        pickupArea: stop.area,
        pickupCoordinate: stop.coordinate,
      });
    },
    submit: parsed =>
      saveLocation({
        name: parsed.name,
        address: parsed.pickupAddress,
        area: parsed.pickupArea,
        ...parsed.pickupCoordinate,
      }),
    successMessage: 'Location saved.',
    onClose,
  });
  const typedName = form.watch('name').trim();
  const isReplacing = savedLocations.some(
    location => location.name === typedName,
  );

  return (
    <FormProvider {...form}>
      <FormDialog
        title="Save a location"
        submitLabel="Save location"
        form={form}
        onClose={onClose}
      >
        <TextField
          form={form}
          name="name"
          label="Name"
          hint={isReplacing && 'Saving updates the location with this name.'}
        />
        <StopFields stop="pickup" legend="Street" />
        <LocationMap />
      </FormDialog>
    </FormProvider>
  );
}
