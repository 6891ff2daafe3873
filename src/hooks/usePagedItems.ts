import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

export type PagedQuery<Item> = UseInfiniteQueryResult<
  InfiniteData<{ items: Item[] }>
>;

/** Returns the items of all loaded pages, or undefined before the first page. */
export function usePagedItems<Item>({
  data,
}: PagedQuery<Item>): Item[] | undefined {
  return useMemo(() => data?.pages.flatMap(page => page.items), [data]);
}
