import { useSyncExternalStore } from 'react';

import { CLOCK_TICK_INTERVAL_MS } from '../config/ui';
import { createTicker } from '../utils/ticker';
import { SECOND_MS } from '../utils/time';
import { useServices } from './useServices';

const ticker = createTicker(CLOCK_TICK_INTERVAL_MS);

/**
 * Derives a value from the server-corrected time on every tick, and re-renders
 * the caller only when that value changes. `select` must round to whole seconds
 * or coarser, because React calls it several times per render.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(ticker.subscribe, () => select(clock.getNowMs()));
}

/** Returns whether the server-corrected time has reached `isoTime`. */
export function useHasPassed(isoTime: string): boolean {
  return useClockValue(nowMs => nowMs >= Date.parse(isoTime));
}

/** Returns the time since `isoTime` in milliseconds, rounded down to whole seconds. */
export function useElapsedMs(isoTime: string | undefined): number {
  return useClockValue(nowMs => {
    const elapsedMs = isoTime ? nowMs - Date.parse(isoTime) : 0;
    return Math.max(0, Math.floor(elapsedMs / SECOND_MS) * SECOND_MS);
  });
}
