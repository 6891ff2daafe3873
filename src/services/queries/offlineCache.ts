import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../../platform/adapters';
import { MINUTE_MS } from '../../utils/time';
import type { ServerClock } from '../serverClock';
import { expireCache } from './cacheExpiry';
import { persistCache, restoreCache } from './cachePersistence';

const EXPIRY_CHECK_INTERVAL_MS = MINUTE_MS;

/** Restores, persists and expires the query cache. The result stops that and empties it. */
export async function openOfflineCache(
  queryClient: QueryClient,
  { storage, lifecycle }: Pick<Adapters, 'storage' | 'lifecycle'>,
  clock: ServerClock,
): Promise<() => void> {
  const expire = () => expireCache(queryClient, clock.getNowMs());

  await restoreCache(queryClient, storage);
  const stopPersisting = persistCache(queryClient, storage);
  expire();
  const timer = setInterval(expire, EXPIRY_CHECK_INTERVAL_MS);
  const unsubscribe = lifecycle.subscribe(expire);

  return () => {
    clearInterval(timer);
    unsubscribe();
    stopPersisting();
    queryClient.clear();
  };
}
