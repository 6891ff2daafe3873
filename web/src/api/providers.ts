import { useQuery } from '@tanstack/react-query';
import { toIdParams, unwrapResponse } from './http';
import { fetchAllPages, usePagedList } from './queryClient';
import { staffApi } from './staffApi';
import type { ListFilters, Schemas } from './types';

function fetchProviders(
  query: ListFilters<'/staff/providers'> & { cursor?: string; limit: number },
) {
  return unwrapResponse(
    staffApi.GET('/staff/providers', { params: { query } }),
  );
}

export function useProviders(filters: ListFilters<'/staff/providers'>) {
  return usePagedList(['providers', 'list', filters], paging =>
    fetchProviders({ ...filters, ...paging }),
  );
}

export function useProviderOptions() {
  return useQuery({
    queryKey: ['providers', 'options'],
    queryFn: () =>
      fetchAllPages(cursor => fetchProviders({ cursor, limit: 200 })),
    select: providers =>
      providers.map(({ id, companyName }) => ({
        value: id,
        label: companyName,
      })),
  });
}

export function fetchProvider(id: string) {
  return unwrapResponse(
    staffApi.GET('/staff/providers/{id}', { params: toIdParams(id) }),
  );
}

export function useProvider(id: string) {
  return useQuery({
    queryKey: ['providers', 'detail', id],
    queryFn: () => fetchProvider(id),
  });
}

export function updateProvider(id: string, body: Schemas['ProviderInput']) {
  return unwrapResponse(
    staffApi.PUT('/staff/providers/{id}', {
      params: toIdParams(id),
      body,
    }),
  );
}

export function suspendProvider(id: string, reason: string) {
  return unwrapResponse(
    staffApi.POST('/staff/providers/{id}/suspend', {
      params: toIdParams(id),
      body: { reason },
    }),
  );
}

export function reinstateProvider(id: string) {
  return unwrapResponse(
    staffApi.POST('/staff/providers/{id}/reinstate', {
      params: toIdParams(id),
    }),
  );
}

export function fetchDocument(id: string) {
  return unwrapResponse(
    staffApi.GET('/staff/documents/{id}', {
      params: toIdParams(id),
      parseAs: 'blob',
    }),
  );
}
