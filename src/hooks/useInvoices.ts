import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

export function useInvoices() {
  return useInfiniteQuery(useServices().queries.invoices());
}

export function useInvoiceTotals() {
  return useQuery(useServices().queries.invoiceTotals());
}

export function useInvoice(invoiceId: string) {
  return useQuery(useServices().queries.invoice(invoiceId));
}
