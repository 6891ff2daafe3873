import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type CachedList<Item> = InfiniteData<Page<Item>>;

/** Returns the items of every cached list under `queryKey`. */
export function getCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Item[] {
  return queryClient
    .getQueriesData<CachedList<Item>>({ queryKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items);
}

export interface CachedItem<Item> {
  item: Item;
  /** The `dataUpdatedAt` of the list that holds `item`. */
  updatedAtMs: number;
}

/** Returns the match from the most recently fetched list under `queryKey`. */
export function findCachedItem<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  isMatch: (item: Item) => boolean,
): CachedItem<Item> | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .flatMap(query =>
      getCachedItems<Item>(queryClient, query.queryKey)
        .filter(isMatch)
        .map(item => ({ item, updatedAtMs: query.state.dataUpdatedAt })),
    )
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)[0];
}

/** Changes cached data without making it count as newer, or as valid if it was not. */
export function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { dataUpdatedAt, isInvalidated } = query.state;
    queryClient.setQueryData<Data>(
      query.queryKey,
      data => data && update(data),
      { updatedAt: dataUpdatedAt },
    );
    if (isInvalidated) {
      query.invalidate();
    }
  }
}

export function updateCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (items: Item[]) => Item[],
): void {
  updateCachedData<CachedList<Item>>(queryClient, queryKey, list => ({
    ...list,
    pages: list.pages.map(page => ({ ...page, items: update(page.items) })),
  }));
}
