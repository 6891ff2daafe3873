import { APPROACH_DETOUR_FACTOR, APPROACH_SPEED_KMH } from '../../config/ui';
import type { FullAssignment, Rules } from '../../types/api';
import type { Coordinate } from '../../types/geo';
import { getDistanceM } from '../../utils/geo';
import { getRemainingFraction } from '../../utils/routeProgress';
import { MINUTE_MS } from '../../utils/time';

interface TravelEstimate {
  distanceKm: number;
  durationMin: number;
}

export function estimateApproach(
  position: Coordinate,
  pickup: Coordinate,
): TravelEstimate {
  const distanceKm =
    (getDistanceM(position, pickup) / 1000) * APPROACH_DETOUR_FACTOR;
  return {
    distanceKm,
    durationMin: Math.round((distanceKm / APPROACH_SPEED_KMH) * 60),
  };
}

/** Scales the appointment's distance and duration by the part of `route` that remains. */
export function estimateRide(
  position: Coordinate,
  route: Coordinate[],
  assignment: Pick<FullAssignment, 'estDistanceKm' | 'estDurationMin'>,
): TravelEstimate {
  const fraction = getRemainingFraction(route, position);
  return {
    distanceKm: assignment.estDistanceKm * fraction,
    durationMin: Math.round(assignment.estDurationMin * fraction),
  };
}

/** Previews the fee that the server invoices: completed minutes beyond the free ones. */
export function getWaitingFeeCents(
  waitedMs: number,
  rules: Pick<Rules, 'freeWaitingMin' | 'waitingFeeCentsPerMin'>,
): number {
  const paidMin = Math.floor(waitedMs / MINUTE_MS) - rules.freeWaitingMin;
  return Math.max(0, paidMin) * rules.waitingFeeCentsPerMin;
}
