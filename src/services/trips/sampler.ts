import type { Coordinate } from '../../types/geo';
import { getDistanceM } from '../../utils/geo';

export interface SamplingRules {
  intervalMs: number;
  distanceM: number;
}

/**
 * Returns a function that receives every accurate fix and says whether to record it.
 *
 * A fix is recorded when the next one is expected to exceed `distanceM`. Waiting
 * until it has been exceeded would space points 72 m apart at 130 km/h.
 */
export function createSampler({ intervalMs, distanceM }: SamplingRules) {
  let recorded: { position: Coordinate; timeMs: number } | null = null;
  let previousPosition: Coordinate | null = null;

  return function shouldRecord(position: Coordinate, timeMs: number): boolean {
    const strideM = getDistanceM(previousPosition ?? position, position);
    previousPosition = position;
    const isDue =
      recorded === null ||
      timeMs - recorded.timeMs >= intervalMs ||
      getDistanceM(recorded.position, position) + strideM > distanceM;
    if (isDue) {
      recorded = { position, timeMs };
    }
    return isDue;
  };
}
