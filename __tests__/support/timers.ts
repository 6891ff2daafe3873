import { SECOND_MS } from '../../src/utils/time';

// Captured at import, before a test installs fake timers.
const setRealImmediate = setImmediate;

/** Resolves when every promise chain that waits on no timer has finished. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setRealImmediate(resolve));
}

/** Advances fake timers a second at a time, calling `onSecond` after each step. */
export async function advanceSeconds(
  secondCount: number,
  onSecond?: () => void,
): Promise<void> {
  await flushPromises();
  for (let second = 0; second < secondCount; second += 1) {
    jest.advanceTimersByTime(SECOND_MS);
    onSecond?.();
    await flushPromises();
  }
}
