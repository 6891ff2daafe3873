import type { Coordinate } from '../types/geo';
import { getDistanceM, toRadians } from './geo';

/** Returns the point of the segment nearest to `position`, on a locally flat projection. */
function projectOntoSegment(
  position: Coordinate,
  start: Coordinate,
  end: Coordinate,
): Coordinate {
  const lngWeight = Math.cos(toRadians(position.lat)) ** 2;
  const latSpan = end.lat - start.lat;
  const lngSpan = end.lng - start.lng;
  const squaredLength = latSpan ** 2 + lngWeight * lngSpan ** 2;
  if (squaredLength === 0) {
    return start;
  }
  const dotProduct =
    (position.lat - start.lat) * latSpan +
    lngWeight * (position.lng - start.lng) * lngSpan;
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return {
    lat: start.lat + fraction * latSpan,
    lng: start.lng + fraction * lngSpan,
  };
}

/**
 * Returns the distance from `position` to the nearest point of `route` and on
 * to its end, as a fraction of the route's length. It exceeds 1 far off the route.
 */
export function getRemainingFraction(
  route: Coordinate[],
  position: Coordinate,
): number {
  let lengthM = 0;
  let nearest = { offsetM: Infinity, coveredM: 0 };
  route.forEach((end, index) => {
    const start = route[index - 1] ?? end;
    const projection = projectOntoSegment(position, start, end);
    const offsetM = getDistanceM(position, projection);
    if (offsetM < nearest.offsetM) {
      nearest = {
        offsetM,
        coveredM: lengthM + getDistanceM(start, projection),
      };
    }
    lengthM += getDistanceM(start, end);
  });
  return lengthM === 0
    ? 0
    : (nearest.offsetM + lengthM - nearest.coveredM) / lengthM;
}
