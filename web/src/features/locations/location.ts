import type { Schemas } from '../../api/types';
import { formatCoordinate, parseCoordinate } from '../../parsing/coordinates';
import { parseLine } from '../../parsing/text';

const ADDRESS_MAX_LENGTH = 300;

export type Stop = 'pickup' | 'dest';

/** The form fields of a stop, named as in the API. */
export type StopValues<Name extends Stop> = Record<
  `${Name}${'Address' | 'Area' | 'Coordinate'}`,
  string
>;

export function toStopTexts(location: Schemas['LocationOutput']) {
  return {
    address: location.address,
    area: location.area,
    coordinate: formatCoordinate(location),
  };
}

/** Rejects a positive longitude when `timeZone` is American, which means a missing minus sign. */
function parseCoordinateInZone(
  text: string,
  timeZone: string,
): ReturnType<typeof parseCoordinate> {
  const result = parseCoordinate(text);
  const isMinusSignMissing =
    timeZone.startsWith('America/') && (result.value?.lng ?? 0) > 0;
  return isMinusSignMissing
    ? {
        error:
          'That is east of Greenwich. In the Americas, the longitude needs a minus sign.',
      }
    : result;
}

export function parseStop(
  address: string,
  area: string,
  coordinate: string,
  timeZone: string,
) {
  return {
    address: parseLine(address, 'Enter the address.', ADDRESS_MAX_LENGTH),
    area: parseLine(area, 'Enter the neighborhood or city.'),
    coordinate: parseCoordinateInZone(coordinate, timeZone),
  };
}

/** Keeps the locations whose name, address or area holds every word of `searchText`. */
export function filterLocations(
  locations: Schemas['SavedLocationOutput'][],
  searchText: string,
) {
  const words = searchText.toLowerCase().split(/[\s,]+/);
  return locations.filter(({ name, address, area }) => {
    const locationText = `${name} ${address} ${area}`.toLowerCase();
    return words.every(word => locationText.includes(word));
  });
}
