import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { type CachedItem, findCachedItem } from '../services/queries/listCache';
import { queryKeys } from '../services/queries/queryKeys';
import type { BidInput, BidWithOffer, OfferSummary } from '../types/api';
import { useServices } from './useServices';

export function useOffers() {
  return useInfiniteQuery(useServices().queries.offers());
}

export function useOfferCounts() {
  return useQuery(useServices().queries.offerCounts());
}

export function useOffer(appointmentId: string) {
  return useQuery(useServices().queries.offer(appointmentId));
}

/** Returns the offer's row in the cached Open or My bids list. It sends no request. */
export function useListedOffer(
  appointmentId: string,
): CachedItem<OfferSummary> | undefined {
  const { queryClient } = useServices();
  const isMatch = (row: { appointmentId: string }) =>
    row.appointmentId === appointmentId;
  const offer = findCachedItem<OfferSummary>(
    queryClient,
    queryKeys.offerList,
    isMatch,
  );
  const bid = findCachedItem<BidWithOffer>(
    queryClient,
    queryKeys.bids,
    isMatch,
  );
  return offer ?? (bid && { ...bid, item: bid.item.offer });
}

export function useBids() {
  return useInfiniteQuery(useServices().queries.bids());
}

export function useSubmitBid(appointmentId: string) {
  const { bids } = useServices();
  return useMutation({
    mutationFn: (bid: Required<BidInput>) => bids.submitBid(appointmentId, bid),
  });
}

export function useWithdrawBid(appointmentId: string) {
  const { bids } = useServices();
  return useMutation({ mutationFn: () => bids.withdrawBid(appointmentId) });
}
