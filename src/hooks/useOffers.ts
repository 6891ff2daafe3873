import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { BidInput } from '../types/api';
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
