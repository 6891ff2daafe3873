import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';

import type { KeyValueStorage } from '../../platform/adapters';
import { runInBackground } from '../runInBackground';
import {
  listKeys,
  readJson,
  SESSION_KEY_PREFIX,
  writeJson,
} from '../storage/jsonStorage';

/** Raise the version when a cached response changes shape. */
const KEY_PREFIX = `${SESSION_KEY_PREFIX}queries/v1/`;

/** Keeps a list's row far below the 2 MB that Android can read back. */
export const MAX_PERSISTED_PAGE_COUNT = 3;

function isList(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function limitPages(data: unknown): unknown {
  return isList(data)
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;
}

/** Skips an unreadable row: the next fetch overwrites it. */
export async function restoreCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<void> {
  const keys = await listKeys(storage, KEY_PREFIX);
  await Promise.allSettled(
    keys.map(async key => {
      const state = await readJson<DehydratedState>(storage, key);
      if (state) {
        hydrate(queryClient, state);
      }
    }),
  );
}

/** Stores each query in its own row when its data changes. Returns the stop function. */
export function persistCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): () => void {
  function saveQuery({ queryHash }: Query): Promise<void> {
    const state = dehydrate(queryClient, {
      shouldDehydrateQuery: query => query.queryHash === queryHash,
      shouldDehydrateMutation: () => false,
      serializeData: limitPages,
    });
    return writeJson(storage, KEY_PREFIX + queryHash, state);
  }

  return queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'removed') {
      runInBackground(storage.removeItem(KEY_PREFIX + event.query.queryHash));
    } else if (event.type === 'updated' && event.action.type === 'success') {
      runInBackground(saveQuery(event.query));
    }
  });
}
