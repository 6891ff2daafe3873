import {
  createFailureHandler,
  createRefusalHandler,
} from '../support/fakeServer';
import {
  APPOINTMENT_ID,
  buildBid,
  buildOffer,
  buildPage,
} from '../support/fixtures';
import { createTestServices } from '../support/testServices';
import { advanceSeconds } from '../support/timers';

jest.useFakeTimers();

const PUT_BID = `PUT /bids/${APPOINTMENT_ID}`;
const GET_BID = `GET /bids/${APPOINTMENT_ID}`;
const DELETE_BID = `DELETE /bids/${APPOINTMENT_ID}`;

async function createBidder() {
  const app = await createTestServices();
  const input = { amountCents: 10_000, vehicleId: 'vehicle-1' };
  return {
    ...app,
    submitBid: () => app.services.bids.submitBid(APPOINTMENT_ID, input),
  };
}

test('a stored bid marks its offer in the cached list', async () => {
  const { services, server, submitBid } = await createBidder();
  const offers = services.queries.offers();
  server.on('GET /offers', () => buildPage([buildOffer()]));
  server.on(PUT_BID, () => buildBid());
  await services.queryClient.fetchInfiniteQuery(offers);

  await submitBid();

  expect(
    services.queryClient.getQueryData(offers.queryKey)?.pages[0]?.items,
  ).toMatchObject([{ bidStatus: 'placed', bidAmountCents: 10_000 }]);
});

test('a refused bid rejects with its code', async () => {
  const { server, submitBid } = await createBidder();
  server.on(PUT_BID, createRefusalHandler(409, 'bidding_closed'));

  await expect(submitBid()).rejects.toMatchObject({ code: 'bidding_closed' });
});

test('a bid made offline is not sent on reconnect', async () => {
  const { server, setOnline, submitBid } = await createBidder();
  await setOnline(false);

  await expect(submitBid()).rejects.toMatchObject({ outcome: 'notStored' });
  await setOnline(true);
  await advanceSeconds(60);

  expect(server.getRequests(PUT_BID)).toEqual([]);
});

test('a bid that timed out is not sent again', async () => {
  const { server, submitBid } = await createBidder();
  server.on(PUT_BID, createFailureHandler('timeout'));

  await Promise.allSettled([submitBid(), advanceSeconds(60)]);

  expect(server.getRequests(PUT_BID)).toHaveLength(1);
});

test('a bid that timed out succeeds if the server stored it', async () => {
  const { server, submitBid } = await createBidder();
  server.on(PUT_BID, createFailureHandler('timeout'));
  server.on(GET_BID, () => buildBid());

  await expect(submitBid()).resolves.toBeUndefined();
});

test.each([
  ['no bid', createRefusalHandler(404, 'not_found')],
  ['an earlier amount', () => buildBid({ amountCents: 9_000 })],
  ['an earlier vehicle', () => buildBid({ vehicleId: 'vehicle-2' })],
  ['an earlier note', () => buildBid({ note: 'Ramp van' })],
  ['a withdrawn bid', () => buildBid({ status: 'withdrawn' })],
])(
  'a bid that timed out is not stored if the server has %s',
  async (_name, handler) => {
    const { server, submitBid } = await createBidder();
    server.on(PUT_BID, createFailureHandler('timeout'));
    server.on(GET_BID, handler);

    await expect(submitBid()).rejects.toMatchObject({ outcome: 'notStored' });
  },
);

test('the outcome is unknown if the follow-up read fails too', async () => {
  const { server, submitBid } = await createBidder();
  server.on(PUT_BID, createFailureHandler('timeout'));
  server.on(GET_BID, createFailureHandler('timeout'));

  await expect(submitBid()).rejects.toMatchObject({ outcome: 'unknown' });
});

test('a withdrawal that timed out succeeds if the server stored it', async () => {
  const { services, server } = await createBidder();
  server.on(DELETE_BID, createFailureHandler('timeout'));
  server.on(GET_BID, () => buildBid({ status: 'withdrawn' }));

  await expect(
    services.bids.withdrawBid(APPOINTMENT_ID),
  ).resolves.toBeUndefined();
});
