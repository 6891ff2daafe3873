import { useFormContext } from 'react-hook-form';
import type { Coordinate } from '../../../../src/types/geo';
import { formatCoordinate, parseCoordinate } from '../../parsing/coordinates';
import type { Stop, StopValues } from './location';
import { EDIT_OPTIONS } from './StopFields';

/** Connects a map pin to the coordinates field of `stop` in the enclosing form. */
export function usePin(stop: Stop) {
  const form = useFormContext<StopValues<Stop>>();
  return {
    coordinate: parseCoordinate(form.watch(`${stop}Coordinate`)).value,
    movePin: (coordinate: Coordinate) =>
      form.setValue(
        `${stop}Coordinate`,
        formatCoordinate(coordinate),
        EDIT_OPTIONS,
      ),
  };
}
