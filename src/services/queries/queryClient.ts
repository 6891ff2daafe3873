import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { isRefusal } from '../http/apiError';

const STALE_TIME_MS = 15_000;
const MAX_QUERY_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Unobserved queries are the offline cache; cacheExpiry.ts removes them.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          !isRefusal(error) && failureCount < MAX_QUERY_RETRY_COUNT,
      },
      // The default mode holds an offline mutation and sends it later.
      mutations: { networkMode: 'always', retry: false },
    },
  });
}

/** Marks the queries as stale and refetches those on screen. */
export function invalidateKeys(
  queryClient: QueryClient,
  ...keys: QueryKey[]
): void {
  keys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
}
