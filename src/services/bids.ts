import type { QueryClient } from '@tanstack/react-query';

import type { ConnectionStore } from '../stores/connectionStore';
import type { Bid, BidInput, Offer, OfferSummary } from '../types/api';
import type { Api } from './api';
import { isRefusal } from './http/apiError';
import { updateCachedData, updateCachedItems } from './queries/listCache';
import { invalidateKeys } from './queries/queryClient';
import { queryKeys } from './queries/queryKeys';

/** The server gave no answer to a bid. `unknown` means that the follow-up read failed too. */
export class BidDeliveryError extends Error {
  constructor(readonly outcome: 'notStored' | 'unknown') {
    super(`bid request was not answered: outcome=${outcome}`);
    this.name = 'BidDeliveryError';
  }
}

function isSameBid(bid: Bid, input: BidInput): boolean {
  return (
    (bid.status === 'placed' || bid.status === 'won') &&
    bid.amountCents === input.amountCents &&
    bid.vehicleId === (input.vehicleId ?? null) &&
    bid.note === (input.note ?? '').trim()
  );
}

/** A bid is a price commitment, so it is sent once, now, or not at all. */
export function createBids(
  api: Api,
  queryClient: QueryClient,
  connectionStore: ConnectionStore,
) {
  function cacheBid(bid: Bid): void {
    const { appointmentId } = bid;
    const summary = { bidStatus: bid.status, bidAmountCents: bid.amountCents };
    updateCachedData<Offer>(
      queryClient,
      queryKeys.offer(appointmentId),
      offer => ({ ...offer, ...summary, bid }),
    );
    updateCachedItems<OfferSummary>(queryClient, queryKeys.offerList, offers =>
      offers.map(offer =>
        offer.appointmentId === appointmentId
          ? { ...offer, ...summary }
          : offer,
      ),
    );
  }

  async function readBackBid(
    appointmentId: string,
    isExpected: (bid: Bid) => boolean,
  ): Promise<Bid> {
    const bid = await api.getBid(appointmentId).catch((error: unknown) => {
      const isMissing = isRefusal(error) && error.code === 'not_found';
      throw new BidDeliveryError(isMissing ? 'notStored' : 'unknown');
    });
    if (!isExpected(bid)) {
      throw new BidDeliveryError('notStored');
    }
    return bid;
  }

  async function sendOnce(
    appointmentId: string,
    sendRequest: () => Promise<Bid>,
    isExpected: (bid: Bid) => boolean,
  ): Promise<void> {
    if (!connectionStore.getState().isOnline) {
      throw new BidDeliveryError('notStored');
    }
    try {
      const bid = await sendRequest().catch((error: unknown) =>
        isRefusal(error)
          ? Promise.reject(error)
          : readBackBid(appointmentId, isExpected),
      );
      cacheBid(bid);
    } finally {
      invalidateKeys(
        queryClient,
        queryKeys.offer(appointmentId),
        queryKeys.bids,
      );
    }
  }

  return {
    submitBid: (appointmentId: string, input: BidInput) =>
      sendOnce(
        appointmentId,
        () => api.putBid(appointmentId, input),
        bid => isSameBid(bid, input),
      ),

    withdrawBid: (appointmentId: string) =>
      sendOnce(
        appointmentId,
        () => api.deleteBid(appointmentId),
        bid => bid.status === 'withdrawn',
      ),
  };
}
