import type { QueryClient } from '@tanstack/react-query';

import type { LiveMessage, OfferCounts, OfferSummary } from '../../types/api';
import {
  getCachedItems,
  updateCachedData,
  updateCachedItems,
} from '../queries/listCache';
import { invalidateKeys } from '../queries/queryClient';
import { queryKeys } from '../queries/queryKeys';

/** Every provider who had the offer gets this message at once, so no list is refetched. */
function closeOffer(
  queryClient: QueryClient,
  appointmentId: string,
  closingSoonUntilMs: number,
): void {
  const { offerList, offerCounts } = queryKeys;
  const offer = getCachedItems<OfferSummary>(queryClient, offerList).find(
    item => item.appointmentId === appointmentId,
  );
  if (offer) {
    const wasClosingSoon = Date.parse(offer.bidDeadline) <= closingSoonUntilMs;
    updateCachedItems<OfferSummary>(queryClient, offerList, items =>
      items.filter(item => item.appointmentId !== appointmentId),
    );
    updateCachedData<OfferCounts>(queryClient, offerCounts, counts => ({
      openCount: Math.max(0, counts.openCount - 1),
      closingSoonCount: Math.max(
        0,
        counts.closingSoonCount - Number(wasClosingSoon),
      ),
    }));
  }
  // A closed offer's addresses must leave the phone: drop the copy, or refetch it if shown.
  const queryKey = queryKeys.offer(appointmentId);
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  invalidateKeys(queryClient, queryKey);
}

/** An offer counts as closing soon if its deadline is at or before `closingSoonUntilMs`. */
export function applyMessageToCache(
  queryClient: QueryClient,
  message: LiveMessage,
  closingSoonUntilMs: number,
): void {
  switch (message.type) {
    case 'offer.new':
      invalidateKeys(queryClient, queryKeys.offerList, queryKeys.offerCounts);
      break;
    case 'bid.result':
    case 'appointment.cancelled':
      closeOffer(queryClient, message.appointmentId, closingSoonUntilMs);
      invalidateKeys(queryClient, queryKeys.bids);
      invalidateAssignment(queryClient, message.appointmentId);
      break;
    case 'appointment.updated':
      if (message.isOfferClosed) {
        closeOffer(queryClient, message.appointmentId, closingSoonUntilMs);
      } else {
        invalidateKeys(queryClient, queryKeys.offer(message.appointmentId));
        invalidateAssignment(queryClient, message.appointmentId);
      }
      break;
    case 'invoice.updated':
      invalidateKeys(queryClient, queryKeys.invoices);
      break;
    case 'notification.created':
      invalidateKeys(queryClient, queryKeys.notifications);
      break;
  }
}

export function invalidateAssignment(
  queryClient: QueryClient,
  appointmentId: string,
): void {
  invalidateKeys(
    queryClient,
    queryKeys.assignmentLists,
    queryKeys.assignment(appointmentId),
  );
}
