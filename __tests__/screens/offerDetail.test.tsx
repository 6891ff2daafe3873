import { act, screen } from '@testing-library/react-native';

import type { BidInput, FullOffer, Vehicle } from '../../src/types/api';
import { SECOND_MS } from '../../src/utils/time';
import {
  createFailureHandler,
  createRefusalHandler,
} from '../support/fakeServer';
import {
  APPOINTMENT_ID,
  buildBid,
  buildOffer,
  buildOverlap,
  buildPage,
  buildVehicle,
  getTimeIn,
} from '../support/fixtures';
import { createFakeServer } from '../support/testServices';
import {
  enterText,
  getButton,
  pressButton,
  pressCard,
  pressDockButton,
  pressTab,
  renderApp,
  waitSeconds,
} from './renderApp';

const BID_ROUTE = `PUT /bids/${APPOINTMENT_ID}`;

async function openOffer(
  overrides?: Partial<FullOffer>,
  vehicles: Vehicle[] = [buildVehicle()],
) {
  const offer = buildOffer(overrides);
  const server = createFakeServer();
  server.on('GET /offers', () => buildPage([{ ...offer }]));
  server.on(`GET /offers/${APPOINTMENT_ID}`, () => ({ ...offer }));
  server.on('GET /vehicles', () => buildPage(vehicles));
  server.on<BidInput>(BID_ROUTE, ({ body }) => {
    offer.bid = buildBid({ amountCents: body.amountCents });
    return offer.bid;
  });
  const app = await renderApp({ server });
  await pressCard(`offer-${APPOINTMENT_ID}`);
  return {
    ...app,
    getSentBids: () => server.getRequests(BID_ROUTE).map(({ body }) => body),
  };
}

async function submitAmount(amount: string) {
  enterText('Your bid', amount);
  await pressDockButton(/^Submit bid/);
}

test('a bid takes the card, the amount and Submit, with a fitting vehicle preselected', async () => {
  const van = buildVehicle({ id: 'van', wheelchairAccessible: true });
  const { getSentBids } = await openOffer({ mobility: 'wheelchair' }, [
    buildVehicle(),
    van,
  ]);

  await submitAmount('$1,250.5');

  expect(getSentBids()).toEqual([
    { amountCents: 125_050, vehicleId: 'van', note: '' },
  ]);
});

test('a placed bid can be edited from its stored amount', async () => {
  await openOffer();
  await submitAmount('100');

  await pressDockButton('Edit bid');

  expect(screen.getByLabelText('Your bid')).toHaveDisplayValue('100.00');
});

test('an interpreting bid needs no vehicle', async () => {
  const { getSentBids } = await openOffer({ serviceType: 'interpreting' }, []);

  await submitAmount('90');

  expect(getSentBids()).toEqual([
    { amountCents: 9000, vehicleId: null, note: '' },
  ]);
});

test('an out-of-range amount is explained and not sent', async () => {
  const { getSentBids } = await openOffer();

  await submitAmount('0.99');

  expect(
    screen.getByText('Enter an amount from $1.00 to $5,000.00.'),
  ).toBeOnTheScreen();
  expect(getSentBids()).toEqual([]);
});

test('a round trip counts both ways in the rate per distance', async () => {
  await openOffer({ roundTrip: true, estDistanceKm: 10 });

  enterText('Your bid', '100');

  expect(screen.getByText('$5.00 / km')).toBeOnTheScreen();
});

test('a vehicle that is booked at that time shows a warning', async () => {
  await openOffer({ overlaps: [buildOverlap({ vehicleId: 'vehicle-1' })] });

  expect(screen.getByText('This vehicle is already booked')).toBeOnTheScreen();
});

test('a bid that was not delivered keeps the typed amount', async () => {
  const { server } = await openOffer();
  server.on(BID_ROUTE, createFailureHandler('timeout'));

  await submitAmount('100');

  expect(screen.getByText(/^Your bid didn't go through/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your bid')).toHaveDisplayValue('100');
});

test('the form locks when the deadline passes', async () => {
  await openOffer({ bidDeadline: getTimeIn(2 * SECOND_MS) });

  await waitSeconds(2);

  expect(screen.getByText('Bidding closed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your bid')).toHaveProp('readOnly', true);
});

test("the form locks when the server's deadline has passed first", async () => {
  const { server } = await openOffer();
  server.on(BID_ROUTE, createRefusalHandler(409, 'bidding_closed'));

  await submitAmount('100');

  expect(screen.getByText('Bidding closed')).toBeOnTheScreen();
  expect(getButton(/^Submit bid/)).toBeDisabled();
});

test('bidding is disabled offline', async () => {
  const app = await openOffer();

  await act(() => app.setOnline(false));

  expect(getButton(/^Submit bid/)).toBeDisabled();
});

test('leaving with a typed amount asks before discarding it', async () => {
  await openOffer();
  enterText('Your bid', '100');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a lost bid leads back to the open offers', async () => {
  const bid = buildBid({ status: 'lost' });
  const offer = buildOffer({ status: 'awarded', bidStatus: 'lost', bid });
  const server = createFakeServer();
  server.on('GET /bids', () => buildPage([{ ...bid, offer }]));
  server.on(`GET /offers/${APPOINTMENT_ID}`, () => ({
    ...offer,
    visibility: 'redacted',
  }));
  await renderApp({ server });
  await pressTab('My bids');
  await pressCard(`offer-${APPOINTMENT_ID}`);

  await pressDockButton('See open offers');

  expect(screen.getByRole('tab', { name: 'Open' })).toBeSelected();
});
