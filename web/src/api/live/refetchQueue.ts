import type { QueryClient, QueryKey } from '@tanstack/react-query';

export const COALESCE_DELAY_MS = 400;

/** Turns a burst of socket messages into one refetch per query key. */
export function createRefetchQueue(
  queryClient: Pick<QueryClient, 'isFetching' | 'invalidateQueries'>,
) {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function enqueue(queryKey: QueryKey) {
    const hash = JSON.stringify(queryKey);
    if (timers.has(hash)) {
      return;
    }
    const timer = setTimeout(() => {
      timers.delete(hash);
      // A request in flight may predate the change, so the refetch waits for it.
      if (queryClient.isFetching({ queryKey }) > 0) {
        enqueue(queryKey);
      } else {
        void queryClient.invalidateQueries({ queryKey });
      }
    }, COALESCE_DELAY_MS);
    timers.set(hash, timer);
  }

  return { enqueue, clear: () => timers.forEach(timer => clearTimeout(timer)) };
}
