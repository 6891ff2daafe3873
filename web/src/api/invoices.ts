import { useQuery } from '@tanstack/react-query';
import { toIdParams, unwrapResponse } from './http';
import { usePagedList } from './queryClient';
import { staffApi } from './staffApi';
import type { ListFilters, Schemas } from './types';

type InvoiceFilters = ListFilters<'/staff/invoices'>;

export function useInvoices(filters: InvoiceFilters) {
  return usePagedList(['invoices', 'list', filters], paging =>
    unwrapResponse(
      staffApi.GET('/staff/invoices', {
        params: { query: { ...filters, ...paging } },
      }),
    ),
  );
}

export function useInvoice(id: string) {
  return useQuery({
    queryKey: ['invoices', 'detail', id],
    queryFn: () =>
      unwrapResponse(
        staffApi.GET('/staff/invoices/{id}', {
          params: toIdParams(id),
        }),
      ),
  });
}

export function decideInvoice(id: string, body: Schemas['InvoiceDecision']) {
  return unwrapResponse(
    staffApi.PATCH('/staff/invoices/{id}', {
      params: toIdParams(id),
      body,
    }),
  );
}

export function fetchInvoiceExport(query: InvoiceFilters) {
  return unwrapResponse(
    staffApi.GET('/staff/invoice-export', {
      params: { query },
      parseAs: 'blob',
    }),
  );
}
