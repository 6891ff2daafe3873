import type { Adapters } from '../../platform/adapters';
import type { LocationFix, TrackingNotice } from '../../platform/location';
import {
  getLocationProblem,
  type TripState,
  type TripStore,
} from '../../stores/tripStore';
import { runInBackground } from '../runInBackground';
import { watchAccurateFixes } from './fixWatcher';
import { createSampler, type SamplingRules } from './sampler';

/** The system reports no permission change, so it is polled. */
const ACCESS_POLL_INTERVAL_MS = 3_000;

export interface TrackingRules extends SamplingRules {
  maxAccuracyM: number;
}

export interface TrackerDependencies {
  adapters: Pick<Adapters, 'location' | 'lifecycle' | 'keepAwake' | 'clock'>;
  store: TripStore;
  rules: TrackingRules;
  getNotice(): TrackingNotice;
  refreshAccess(): Promise<unknown>;
  onPoint(fix: LocationFix): void;
}

/** Tracks one trip, pausing while location cannot be read. Returns the stop function. */
export function startTracker(dependencies: TrackerDependencies): () => void {
  const { adapters, store, rules } = dependencies;
  const { location, lifecycle, keepAwake, clock } = adapters;
  const shouldRecord = createSampler(rules);
  let stopWatching: (() => void) | null = null;
  let isServiceStarted = false;

  function canReadLocation(): boolean {
    const { access } = store.getState();
    return (
      access !== null &&
      getLocationProblem(access) === null &&
      (access.permission === 'always' || lifecycle.isInForeground())
    );
  }

  function setSignal(signal: TripState['signal']): void {
    if (store.getState().signal !== signal) {
      store.setState({ signal });
    }
  }

  function refreshAccess(): void {
    runInBackground(dependencies.refreshAccess());
  }

  function handleFix(fix: LocationFix): void {
    store.setState({ position: fix, signal: 'good' });
    if (shouldRecord(fix, clock.getMonotonicTimeMs())) {
      dependencies.onPoint(fix);
    }
  }

  /** Android starts a location service only with permission and while visible. */
  function startService(): void {
    if (!isServiceStarted && lifecycle.isInForeground()) {
      isServiceStarted = true;
      location.startBackgroundService(dependencies.getNotice()).catch(() => {
        isServiceStarted = false;
      });
    }
  }

  function applyAccess(): void {
    if (!canReadLocation()) {
      stopWatching?.();
      stopWatching = null;
      setSignal('paused');
      return;
    }
    startService();
    if (!stopWatching) {
      setSignal('weak');
      stopWatching = watchAccurateFixes({
        location,
        clock,
        maxAccuracyM: rules.maxAccuracyM,
        maxSilenceMs: rules.intervalMs,
        onFix: handleFix,
        onWeakSignal: () => setSignal('weak'),
        onError: refreshAccess,
      });
    }
  }

  const pollTimer = setInterval(refreshAccess, ACCESS_POLL_INTERVAL_MS);
  const unsubscribeFromLifecycle = lifecycle.subscribe(applyAccess);
  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (state.access !== previousState.access) {
      applyAccess();
    }
  });
  runInBackground(keepAwake.activate());
  applyAccess();

  return () => {
    clearInterval(pollTimer);
    unsubscribeFromLifecycle();
    unsubscribeFromStore();
    stopWatching?.();
    runInBackground(keepAwake.deactivate());
    runInBackground(location.stopBackgroundService());
    store.setState({ position: null, signal: 'weak' });
  };
}
