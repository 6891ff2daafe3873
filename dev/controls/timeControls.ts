import { SECOND_MS } from '../../src/utils/time';
import type { ControlContext } from './controlContext';
import type { Pose } from './drivePath';

/** Shorter than the 120 s of silence after which the server logs a `tracking_gap`. */
export const MAXIMUM_STEP_SECONDS = 60;

export function createTimeControls({
  device,
  devApi,
  services,
  standIns,
}: ControlContext) {
  function advanceDeviceClock(seconds: number) {
    device.setState(state => ({
      clockOffsetMs: state.clockOffsetMs + seconds * SECOND_MS,
    }));
  }

  /**
   * Moves both clocks together. A response between the two moves would make the
   * app correct its clock by the whole step.
   */
  function moveClocks(seconds: number, moveDeviceClock: () => void) {
    return standIns.network.runBetweenRequests(async () => {
      await devApi.advanceClock(seconds);
      moveDeviceClock();
    });
  }

  /** Simulates one second and one fix for each pose. Null means parked. */
  async function simulateStep(poses: (Pose | null)[]) {
    await moveClocks(poses.length, () => {
      for (const pose of poses) {
        advanceDeviceClock(1);
        device.setState(pose ?? { headingDeg: null });
        standIns.location.emitFix();
      }
    });
    await services.trips.uploadQueuedData();
  }

  /** Passes `seconds` on the phone and the server, then runs the periodic jobs. */
  async function advanceClock(seconds: number) {
    let remainingSeconds = seconds;
    while (remainingSeconds > 0 && device.getState().isWatchingLocation) {
      const stepSeconds = Math.min(remainingSeconds, MAXIMUM_STEP_SECONDS);
      await simulateStep(new Array(stepSeconds).fill(null));
      remainingSeconds -= stepSeconds;
    }
    if (remainingSeconds > 0) {
      await moveClocks(remainingSeconds, () =>
        advanceDeviceClock(remainingSeconds),
      );
    }
    await devApi.runJobs();
  }

  return { advanceClock, simulateStep };
}

export type TimeControls = ReturnType<typeof createTimeControls>;
