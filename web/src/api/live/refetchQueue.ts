import {
  focusManager,
  hashKey,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

export const COALESCE_DELAY_MS = 400;
export const MIN_REFETCH_INTERVAL_MS = 2000;

/**
 * Turns socket messages into refetches: `COALESCE_DELAY_MS` after the first message for a
 * query key, and then at most every `MIN_REFETCH_INTERVAL_MS` while messages continue.
 */
export function createRefetchQueue(
  queryClient: Pick<QueryClient, 'isFetching' | 'invalidateQueries'>,
) {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const staleHashes = new Set<string>();

  function scheduleRefetch(queryKey: QueryKey, delayMs: number) {
    timers.set(
      hashKey(queryKey),
      setTimeout(() => refetchIfStale(queryKey), delayMs),
    );
  }

  function refetchIfStale(queryKey: QueryKey) {
    const hash = hashKey(queryKey);
    if (!staleHashes.has(hash)) {
      timers.delete(hash);
    } else if (queryClient.isFetching({ queryKey }) > 0) {
      // A request in flight may predate the change, so the refetch waits for it.
      scheduleRefetch(queryKey, COALESCE_DELAY_MS);
    } else {
      staleHashes.delete(hash);
      // A hidden tab refetches its stale queries when it is shown again.
      void queryClient.invalidateQueries({
        queryKey,
        refetchType: focusManager.isFocused() ? 'active' : 'none',
      });
      scheduleRefetch(queryKey, MIN_REFETCH_INTERVAL_MS);
    }
  }

  function enqueue(queryKey: QueryKey) {
    const hash = hashKey(queryKey);
    staleHashes.add(hash);
    if (!timers.has(hash)) {
      scheduleRefetch(queryKey, COALESCE_DELAY_MS);
    }
  }

  return { enqueue, clear: () => timers.forEach(timer => clearTimeout(timer)) };
}
