import { useQuery } from '@tanstack/react-query';
import { toIdParams, unwrapResponse } from './http';
import { usePagedList } from './queryClient';
import { staffApi } from './staffApi';
import type { Schemas } from './types';

function fetchDeletionRequests(query: {
  status: Schemas['DeletionStatus'];
  cursor?: string;
  limit: number;
}) {
  return unwrapResponse(
    staffApi.GET('/staff/deletion-requests', { params: { query } }),
  );
}

export function useDeletionRequests(status: Schemas['DeletionStatus']) {
  return usePagedList(['providers', 'deletionRequests', status], paging =>
    fetchDeletionRequests({ status, ...paging }),
  );
}

/** Has its own key, because the list refetches with every appointment and the count need not. */
export function usePendingDeletionCount(): number | undefined {
  return useQuery({
    queryKey: ['providers', 'pendingDeletions'],
    queryFn: () => fetchDeletionRequests({ status: 'pending', limit: 100 }),
  }).data?.items.length;
}

export function completeDeletionRequest(id: string) {
  return unwrapResponse(
    staffApi.POST('/staff/deletion-requests/{id}/complete', {
      params: toIdParams(id),
    }),
  );
}
