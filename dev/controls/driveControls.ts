import { selectActiveTrip } from '../../src/stores/tripStore';
import type { Coordinate } from '../../src/types/geo';
import { decodePolyline } from '../../src/utils/polyline';
import { sleep } from '../sleep';
import type { ControlContext } from './controlContext';
import { getGridPath, getRemainingPath, samplePath } from './drivePath';
import type { Pose } from './drivePath';
import { MAXIMUM_STEP_SECONDS } from './timeControls';
import type { TimeControls } from './timeControls';

export type Stop = 'pickup' | 'destination';

const DEFAULT_SPEED_KMH = 50;
const ANIMATED_STEP_SECONDS = 12;
const ANIMATED_STEP_DELAY_MS = 40;

function getStrideM(speedKmh: number): number {
  return speedKmh / 3.6;
}

/** Driving passes time on both clocks, at one fix per simulated second. */
export function createDriveControls(
  { device, services }: ControlContext,
  { simulateStep }: TimeControls,
) {
  function getActiveTrip() {
    return selectActiveTrip(services.stores.trip.getState());
  }

  async function getPathTo(stop: Stop): Promise<Coordinate[]> {
    const trip = getActiveTrip();
    const assignment =
      trip &&
      (await services.queryClient.ensureQueryData(
        services.queries.assignment(trip.appointmentId),
      ));
    if (assignment?.visibility !== 'full') {
      throw new Error(`driving to the ${stop} needs a running trip`);
    }
    const { position } = device.getState();
    return stop === 'pickup'
      ? getGridPath(position, {
          lat: assignment.pickupLat,
          lng: assignment.pickupLng,
        })
      : getRemainingPath(position, [
          ...decodePolyline(assignment.routePolyline),
          { lat: assignment.destLat, lng: assignment.destLng },
        ]);
  }

  async function followPoses(poses: Pose[], isAnimated: boolean) {
    const stepSeconds = isAnimated
      ? ANIMATED_STEP_SECONDS
      : MAXIMUM_STEP_SECONDS;
    for (let index = 0; index < poses.length; index += stepSeconds) {
      await simulateStep(poses.slice(index, index + stepSeconds));
      await sleep(isAnimated ? ANIMATED_STEP_DELAY_MS : 0);
    }
  }

  return {
    /** Drives toward the trip's next stop, and north once past it or with no trip. */
    async drive(distanceM: number, speedKmh = DEFAULT_SPEED_KMH) {
      const trip = getActiveTrip();
      const { position } = device.getState();
      const path = trip
        ? await getPathTo(trip.status === 'en_route' ? 'pickup' : 'destination')
        : [position];
      const { lat, lng } = path.at(-1) ?? position;
      const extendedPath = [...path, { lat: lat + 1, lng }];
      await followPoses(
        samplePath(extendedPath, getStrideM(speedKmh), distanceM),
        false,
      );
    },

    async driveTo(stop: Stop, isAnimated = false) {
      const poses = samplePath(
        await getPathTo(stop),
        getStrideM(DEFAULT_SPEED_KMH),
      );
      await followPoses(poses, isAnimated);
    },
  };
}
