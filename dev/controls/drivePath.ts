import type { Coordinate } from '../../src/types/geo';
import { getDistanceM, toRadians } from '../../src/utils/geo';

export interface Pose {
  position: Coordinate;
  headingDeg: number;
}

/** Follows the street grid: east or west first, then north or south. */
export function getGridPath(from: Coordinate, to: Coordinate): Coordinate[] {
  return [from, { lat: from.lat, lng: to.lng }, to];
}

/** Returns the path from `position` along the rest of `route`. */
export function getRemainingPath(
  position: Coordinate,
  route: Coordinate[],
): Coordinate[] {
  const detoursM = route.map((end, index) => {
    const start = route[index - 1] ?? end;
    return (
      getDistanceM(start, position) +
      getDistanceM(position, end) -
      getDistanceM(start, end)
    );
  });
  return [position, ...route.slice(detoursM.indexOf(Math.min(...detoursM)))];
}

function getHeadingDeg(start: Coordinate, end: Coordinate): number {
  const east = (end.lng - start.lng) * Math.cos(toRadians(start.lat));
  return ((Math.atan2(east, end.lat - start.lat) * 180) / Math.PI + 360) % 360;
}

/** Lists a pose every `strideM` along `path`, and one where it or `limitM` ends. */
export function samplePath(
  path: Coordinate[],
  strideM: number,
  limitM = Infinity,
): Pose[] {
  const segments = path.map((end, index) => {
    const start = path[index - 1] ?? end;
    return { start, end, lengthM: getDistanceM(start, end) };
  });
  const totalM = Math.min(
    limitM,
    segments.reduce((sum, { lengthM }) => sum + lengthM, 0),
  );
  const poses: Pose[] = [];
  let coveredM = 0;
  let segmentStartM = 0;

  for (const { start, end, lengthM } of segments) {
    const getNextM = () => Math.min(coveredM + strideM, totalM);
    while (coveredM < totalM && getNextM() <= segmentStartM + lengthM) {
      coveredM = getNextM();
      const fraction = (coveredM - segmentStartM) / lengthM;
      poses.push({
        position: {
          lat: start.lat + fraction * (end.lat - start.lat),
          lng: start.lng + fraction * (end.lng - start.lng),
        },
        headingDeg: getHeadingDeg(start, end),
      });
    }
    segmentStartM += lengthM;
  }
  return poses;
}
