import { FormProvider } from 'react-hook-form';
import {
  deleteLocation,
  saveLocation,
  useSavedLocations,
} from '../../api/locations';
import { useProfile } from '../../api/profile';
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
  ReturnType<typeof toStopTexts> & { id: string; name: string }
>;

export function LocationDialog({
  initialTexts,
  onClose,
}: {
  initialTexts: LocationTexts;
  onClose: () => void;
}) {
  const { company } = useProfile();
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
        company.timeZone,
      );
      return combineResults({
        name: parseLine(values.name, 'Name this location.'),
        pickupAddress: stop.address,
        pickupArea: stop.area,
        pickupCoordinate: stop.coordinate,
      });
    },
    async submit(parsed) {
      const saved = await saveLocation({
        name: parsed.name,
        address: parsed.pickupAddress,
        area: parsed.pickupArea,
        ...parsed.pickupCoordinate,
      });
      // The server keys locations by name, so a rename leaves the old one behind.
      if (initialTexts.id && initialTexts.id !== saved.id) {
        await deleteLocation(initialTexts.id);
      }
    },
    successMessage: 'Location saved.',
    onClose,
  });
  const typedName = form.watch('name').trim();
  const isReplacing = savedLocations.some(
    ({ id, name }) => name === typedName && id !== initialTexts.id,
  );

  return (
    <FormProvider {...form}>
      <FormDialog
        title={initialTexts.id ? 'Edit location' : 'Save a location'}
        submitLabel="Save location"
        form={form}
        onClose={onClose}
      >
        <TextField
          form={form}
          name="name"
          label="Name"
          hint={
            isReplacing &&
            'This replaces the location that already has this name.'
          }
        />
        <StopFields stop="pickup" legend="Street" />
        <LocationMap />
      </FormDialog>
    </FormProvider>
  );
}
