import type { DeviceClock } from '../../platform/adapters';
import type { LocationAdapter, LocationFix } from '../../platform/location';
import { runInBackground } from '../runInBackground';

const CHECK_INTERVAL_MS = 1_000;

/** The signal counts as weak after this long without an accurate fix. */
const WEAK_SIGNAL_AFTER_MS = 30_000;

interface Dependencies {
  location: LocationAdapter;
  clock: DeviceClock;
  maxAccuracyM: number;
  /** A fix is requested after this long without an accurate one. */
  maxSilenceMs: number;
  onFix(fix: LocationFix): void;
  onWeakSignal(): void;
  onError(): void;
}

/** Delivers accurate fixes, also from a stationary phone whose watch has gone quiet. */
export function watchAccurateFixes(dependencies: Dependencies): () => void {
  const { location, clock, maxAccuracyM, maxSilenceMs, onError } = dependencies;
  let lastFixTimeMs = clock.getMonotonicTimeMs();
  let isRequestPending = false;
  let isStopped = false;

  function handleFix(fix: LocationFix): void {
    if (!isStopped && fix.accuracyM <= maxAccuracyM) {
      lastFixTimeMs = clock.getMonotonicTimeMs();
      dependencies.onFix(fix);
    }
  }

  async function requestFix(): Promise<void> {
    isRequestPending = true;
    try {
      handleFix(await location.getCurrentFix());
    } finally {
      isRequestPending = false;
    }
  }

  function checkSilence(): void {
    const silenceMs = clock.getMonotonicTimeMs() - lastFixTimeMs;
    if (silenceMs >= WEAK_SIGNAL_AFTER_MS) {
      dependencies.onWeakSignal();
    }
    if (silenceMs >= maxSilenceMs && !isRequestPending) {
      runInBackground(requestFix());
    }
  }

  const stopWatch = location.watchFixes(handleFix, onError);
  const timer = setInterval(checkSilence, CHECK_INTERVAL_MS);
  runInBackground(requestFix());

  return () => {
    isStopped = true;
    clearInterval(timer);
    stopWatch();
  };
}
