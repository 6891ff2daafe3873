import { selectActiveTrip } from '../../stores/tripStore';
import type { Rules } from '../../types/api';
import { SECOND_MS } from '../../utils/time';
import { runInBackground } from '../runInBackground';
import type { ServerClock } from '../serverClock';
import { startTracker, type TrackerDependencies } from './tracker';
import type { TripRegistry } from './tripRegistry';

interface Dependencies extends Omit<TrackerDependencies, 'rules' | 'onPoint'> {
  clock: ServerClock;
  registry: TripRegistry;
  rules: Rules;
}

/** Runs the tracker exactly while a trip is running. Returns the stop function. */
export function trackActiveTrip(dependencies: Dependencies): () => void {
  const { clock, registry, rules, store } = dependencies;
  let trackedId: string | undefined;
  let stopTracker: (() => void) | undefined;

  function startTracking(appointmentId: string): () => void {
    const recorder = registry.getOrCreateRecorder(appointmentId);
    return startTracker({
      ...dependencies,
      rules: {
        intervalMs: rules.pointIntervalS * SECOND_MS,
        distanceM: rules.pointDistanceM,
        maxAccuracyM: rules.pointMaxAccuracyM,
      },
      onPoint: ({ lat, lng, accuracyM }) => {
        const recordedAt = clock.createTimestamp();
        runInBackground(
          recorder.recordPoint({ lat, lng, accuracyM, recordedAt }),
        );
      },
    });
  }

  function followActiveTrip(): void {
    const activeId = selectActiveTrip(store.getState())?.appointmentId;
    if (activeId !== trackedId) {
      trackedId = activeId;
      stopTracker?.();
      stopTracker = activeId ? startTracking(activeId) : undefined;
    }
  }

  const unsubscribe = store.subscribe(followActiveTrip);
  followActiveTrip();

  return () => {
    unsubscribe();
    stopTracker?.();
  };
}
