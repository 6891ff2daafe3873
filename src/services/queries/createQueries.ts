import {
  infiniteQueryOptions,
  queryOptions,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type { Assignment, AssignmentSegment } from '../../types/api';
import type { Api } from '../api';
import { findCachedItem, type Page } from './listCache';
import { queryKeys } from './queryKeys';

type FetchPage<Item> = (cursor?: string) => Promise<Page<Item>>;

const FIRST_PAGE_CURSOR = '';

function defineQuery<Data>(queryKey: QueryKey, fetchData: () => Promise<Data>) {
  return queryOptions({ queryKey, queryFn: () => fetchData() });
}

function defineList<Item>(queryKey: QueryKey, fetchPage: FetchPage<Item>) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: page => page.nextCursor,
  });
}

async function fetchAllPages<Item>(
  fetchPage: FetchPage<Item>,
): Promise<Item[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

export type Queries = ReturnType<typeof createQueries>;

/** Options for `useQuery` and `useInfiniteQuery`, one function per resource. */
export function createQueries(api: Api, queryClient: QueryClient) {
  function findListedAssignment(id: string) {
    return findCachedItem<Assignment>(
      queryClient,
      queryKeys.assignmentLists,
      assignment => assignment.id === id,
    );
  }

  /** Also updates the cached details that no screen refetches, which would be outdated offline. */
  async function fetchAssignments(segment: AssignmentSegment, cursor?: string) {
    const page = await api.listAssignments(segment, cursor);
    for (const assignment of page.items) {
      const queryKey = queryKeys.assignment(assignment.id);
      queryClient.setQueriesData({ queryKey, type: 'inactive' }, assignment);
    }
    return page;
  }

  return {
    offers: () => defineList(queryKeys.offerList, api.listOffers),
    offerCounts: () => defineQuery(queryKeys.offerCounts, api.getOfferCounts),
    offer: (id: string) => ({
      ...defineQuery(queryKeys.offer(id), () => api.getOffer(id)),
      staleTime: 0,
    }),
    bids: () => defineList(queryKeys.bids, api.listBids),

    assignments: (segment: AssignmentSegment) =>
      defineList(queryKeys.assignmentList(segment), cursor =>
        fetchAssignments(segment, cursor),
      ),
    /** Starts from a list's copy, so a trip can be run without ever opening it online. */
    assignment: (id: string) =>
      queryOptions({
        ...defineQuery(queryKeys.assignment(id), () => api.getAssignment(id)),
        staleTime: 0,
        initialData: () => findListedAssignment(id)?.item,
        initialDataUpdatedAt: () => findListedAssignment(id)?.updatedAtMs,
      }),

    invoices: () => defineList(queryKeys.invoiceList, api.listInvoices),
    invoiceTotals: () =>
      defineQuery(queryKeys.invoiceTotals, api.getInvoiceTotals),
    invoice: (id: string) =>
      defineQuery(queryKeys.invoice(id), () => api.getInvoice(id)),

    vehicles: () =>
      defineQuery(queryKeys.vehicleList, () => fetchAllPages(api.listVehicles)),
    vehicleCommitments: (id: string) => ({
      ...defineQuery(queryKeys.vehicleCommitments(id), async () => {
        return (await api.listVehicleCommitments(id)).items;
      }),
      staleTime: 0,
    }),

    notifications: () =>
      defineList(queryKeys.notificationList, api.listNotifications),
    notificationCounts: () =>
      defineQuery(queryKeys.notificationCounts, api.getNotificationCounts),
    device: () => defineQuery(queryKeys.device, api.getDevice),
    deletionRequests: () =>
      defineQuery(queryKeys.deletionRequests, async () => {
        return (await api.listDeletionRequests()).items;
      }),
    rules: () => defineQuery(queryKeys.rules, api.getRules),
  };
}
