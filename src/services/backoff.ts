const INITIAL_DELAY_MS = 1_000;
const MAX_BACKOFF_DELAY_MS = 30_000;

/**
 * Returns the delay before the next attempt, for `failureCount` >= 1.
 * The jitter keeps phones from retrying in step after a server restart.
 */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_BACKOFF_DELAY_MS,
  );
  return (ceilingMs * (1 + Math.random())) / 2;
}
