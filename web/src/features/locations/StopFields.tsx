import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { Schemas } from '../../api/types';
import { Combobox } from '../../components/form/Combobox';
import { Field } from '../../components/form/Field';
import { TextField } from '../../components/form/fields';
import { formatCoordinate, parseCoordinate } from '../../parsing/coordinates';
import { toStopTexts, type Stop, type StopValues } from './location';
import { useAddressSuggestions } from './useAddressSuggestions';

export const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The address, area and coordinates of one stop of the enclosing form. */
export function StopFields({ stop, legend }: { stop: Stop; legend: string }) {
  const form = useFormContext<StopValues<Stop>>();
  const { field, fieldState } = useController({
    control: form.control,
    name: `${stop}Address`,
  });
  const coordinateText = form.watch(`${stop}Coordinate`);
  const [pinned, setPinned] = useState({
    address: field.value,
    coordinate: coordinateText,
  });

  function fillStop(location: Schemas['LocationOutput']) {
    const texts = toStopTexts(location);
    form.setValue(`${stop}Address`, texts.address, EDIT_OPTIONS);
    form.setValue(`${stop}Area`, texts.area, EDIT_OPTIONS);
    form.setValue(`${stop}Coordinate`, texts.coordinate, EDIT_OPTIONS);
    setPinned(texts);
  }

  const { suggestions, searchStatus } = useAddressSuggestions(
    field.value,
    fillStop,
  );
  const coordinate = parseCoordinate(coordinateText).value;

  function describePin(): string {
    if (!coordinate) {
      return 'Paste them or a map link, or click the map.';
    }
    const isPinStale =
      coordinateText === pinned.coordinate &&
      !field.value.includes(pinned.address);
    return isPinStale
      ? 'The address changed. Check that the pin still fits.'
      : `Pin at ${formatCoordinate(coordinate)}`;
  }

  return (
    <fieldset className="stack stack--fields" aria-label={legend}>
      <Field
        label={`${legend} address`}
        hint={searchStatus}
        error={fieldState.error?.message}
      >
        {attributes => (
          <Combobox
            {...attributes}
            {...field}
            suggestions={suggestions}
            placeholder="Type an address or a saved location"
          />
        )}
      </Field>
      <div className="field-grid">
        <TextField
          form={form}
          name={`${stop}Area`}
          label="Area"
          placeholder="Neighborhood, city"
          hint="Shown in the list of offers."
        />
        <TextField
          form={form}
          name={`${stop}Coordinate`}
          label="Coordinates"
          placeholder="Latitude, longitude"
          hint={describePin()}
        />
      </div>
    </fieldset>
  );
}
