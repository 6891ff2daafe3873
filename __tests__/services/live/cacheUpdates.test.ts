import { InfiniteQueryObserver } from '@tanstack/react-query';

import { queryKeys } from '../../../src/services/queries/queryKeys';
import type { LiveMessage } from '../../../src/types/api';
import { MINUTE_MS } from '../../../src/utils/time';
import {
  APPOINTMENT_ID,
  buildOffer,
  buildPage,
  getTimeIn,
} from '../../support/fixtures';
import { createTestServices } from '../../support/testServices';
import { advanceSeconds, flushPromises } from '../../support/timers';

jest.useFakeTimers();

const appointmentId = APPOINTMENT_ID;
const OFFER_CLOSED: LiveMessage = {
  type: 'appointment.updated',
  appointmentId,
  isOfferClosed: true,
};

/** The Offers list is on screen with one offer that closes in 30 minutes. */
async function showOffers() {
  const app = await createTestServices();
  const { queryClient, queries } = app.services;
  app.server.on('GET /offers', () =>
    buildPage([buildOffer({ bidDeadline: getTimeIn(30 * MINUTE_MS) })]),
  );
  const observer = new InfiniteQueryObserver(queryClient, queries.offers());
  observer.subscribe(() => {});
  await flushPromises();
  return {
    ...app,
    queryClient,
    getOffers: () => observer.getCurrentResult().data?.pages[0]?.items,
  };
}

test('a new offer refetches the list', async () => {
  const { server, getOffers } = await showOffers();
  server.on('GET /offers', () =>
    buildPage([buildOffer(), buildOffer({ appointmentId: 'appointment-2' })]),
  );

  server.broadcast({ type: 'offer.new', appointmentId: 'appointment-2' });
  await flushPromises();

  expect(getOffers()).toHaveLength(2);
});

test('a closed offer leaves the list without a request', async () => {
  const { server, getOffers } = await showOffers();
  const requestCount = server.requests.length;

  server.broadcast(OFFER_CLOSED);
  await flushPromises();

  expect(getOffers()).toEqual([]);
  expect(server.requests).toHaveLength(requestCount);
});

test('a closed offer is subtracted from the counts once', async () => {
  const { server, queryClient } = await showOffers();
  queryClient.setQueryData(queryKeys.offerCounts, {
    openCount: 3,
    closingSoonCount: 2,
  });

  server.broadcast(OFFER_CLOSED);
  server.broadcast({ type: 'bid.result', appointmentId, status: 'lost' });

  expect(queryClient.getQueryData(queryKeys.offerCounts)).toEqual({
    openCount: 2,
    closingSoonCount: 1,
  });
});

test("a closed offer's addresses are removed from storage", async () => {
  const { server, adapters, services } = await createTestServices();
  services.queryClient.setQueryData(
    queryKeys.offer(appointmentId),
    buildOffer({ pickupAddress: '18 Saguaro Lane' }),
  );

  server.broadcast(OFFER_CLOSED);

  expect(adapters.storage.getAllText()).not.toContain('Saguaro');
});

test.each<[LiveMessage, string[]]>([
  [{ type: 'bid.result', appointmentId, status: 'lost' }, queryKeys.bids],
  [
    { type: 'bid.result', appointmentId, status: 'won' },
    queryKeys.assignmentList('upcoming'),
  ],
  [
    { type: 'appointment.cancelled', appointmentId },
    queryKeys.assignment(appointmentId),
  ],
  [
    { type: 'appointment.updated', appointmentId, isOfferClosed: false },
    queryKeys.assignment(appointmentId),
  ],
  [
    {
      type: 'invoice.updated',
      appointmentId,
      invoiceId: 'invoice-1',
      status: 'accepted',
    },
    queryKeys.invoiceTotals,
  ],
])('%j invalidates %j', async (message, queryKey) => {
  const { server, services } = await createTestServices();
  services.queryClient.setQueryData(queryKey, {});

  server.broadcast(message);

  expect(services.queryClient.getQueryState(queryKey)?.isInvalidated).toBe(
    true,
  );
});

test('a reconnect refetches what changed while the socket was down', async () => {
  const { server, getOffers } = await showOffers();
  server.on('GET /offers', () => buildPage([]));

  server.sockets[0]?.drop();
  await advanceSeconds(1);

  expect(getOffers()).toEqual([]);
});
