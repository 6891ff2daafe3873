import {
  MutationCache,
  QueryClient,
  useInfiniteQuery,
  type QueryKey,
} from '@tanstack/react-query';
import { MINUTE_MS } from '../utils/calendar';
import { isRefusal } from './errors';

/** Covers lost socket messages, and the attention reasons that depend only on time. */
export const POLL_INTERVAL_MS = MINUTE_MS;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // A refusal usually means that the page was out of date, so it refetches too.
    mutationCache: new MutationCache({
      onSettled() {
        void queryClient.invalidateQueries();
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}

interface PageOf<Item> {
  items: Item[];
  nextCursor: string | null;
}

const PAGE_SIZE = 100;

/** Loads a list page by page. `data` holds the items of all pages loaded so far. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (paging: {
    cursor?: string;
    limit: number;
  }) => Promise<PageOf<Item>>,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      fetchPage({ cursor: pageParam || undefined, limit: PAGE_SIZE }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    refetchInterval: POLL_INTERVAL_MS,
  });

  // `query.fetchNextPage` cancels a refetch in flight, which would lose a live update.
  async function fetchNextPage() {
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage();
  }

  return { ...query, fetchNextPage };
}

/** Loads every page of a list that a control needs whole. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor?: string) => Promise<PageOf<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
