import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/utils/time';
import { createRefusalHandler } from '../support/fakeServer';
import { FakeTrip } from '../support/fakeTrip';
import { APPOINTMENT_ID, buildPage } from '../support/fixtures';
import { createFakeServer } from '../support/testServices';
import {
  getButton,
  pressButton,
  pressCard,
  pressDockButton,
  pressTab,
  renderApp,
  waitSeconds,
} from './renderApp';

/** Opens Live Trip with the phone standing at the pickup. */
async function startTrip() {
  const server = createFakeServer();
  const trip = new FakeTrip(server);
  server.on('GET /assignments', () => buildPage([trip.getAssignment()]));
  const app = await renderApp({ server });
  await pressTab('Assignments');
  await pressCard(`assignment-${APPOINTMENT_ID}`);
  await pressDockButton('Start trip');
  act(() => app.adapters.location.move(0));
  await waitSeconds(1);
  return { ...app, trip };
}

async function waitAtPickup(durationMs: number) {
  await pressButton('Arrived at pickup');
  jest.setSystemTime(Date.now() + durationMs - 1000);
  await waitSeconds(1);
}

test('a step takes one tap', async () => {
  const { trip } = await startTrip();

  await pressButton('Arrived at pickup');

  expect(trip.getStepTypes()).toEqual(['en_route', 'at_pickup']);
});

test('a double tap does not record the following step', async () => {
  const { trip } = await startTrip();

  await pressButton('Arrived at pickup');
  await pressButton('Patient on board');

  expect(trip.getStepTypes()).not.toContain('on_board');
});

test.each([
  [499, false],
  [501, true],
])(
  'an arrival %i m from the pin asks first: %s',
  async (distanceM, isAsked) => {
    const { adapters } = await startTrip();
    act(() => adapters.location.move(distanceM));

    await pressButton('Arrived at pickup');

    expect(screen.queryByText('Have you arrived?') !== null).toBe(isAsked);
  },
);

test('Report no-show counts down until 15 minutes after the arrival', async () => {
  await startTrip();

  await waitAtPickup(15 * MINUTE_MS - 1000);

  expect(getButton('Report no-show in 0:01')).toBeDisabled();
});

test('a no-show before the scheduled time says so in its confirmation', async () => {
  await startTrip();
  await waitAtPickup(15 * MINUTE_MS + 10);

  await pressButton('Report no-show');

  expect(screen.getByText(/^The appointment isn't until/)).toBeOnTheScreen();
});

test('the waiting timer shows the fee so far', async () => {
  await startTrip();

  await waitAtPickup(17.5 * MINUTE_MS);

  expect(screen.getByText('+$1.00')).toBeOnTheScreen();
});

test('offline, the indicator counts what waits to upload', async () => {
  const app = await startTrip();
  await waitSeconds(5);
  await act(() => app.setOnline(false));

  await pressButton('Arrived at pickup');

  expect(screen.getByTestId('tracking-indicator')).toHaveTextContent(
    /Offline · 1 waiting/,
  );
});

test('offline with an empty queue, the indicator shows no count', async () => {
  const app = await startTrip();
  await waitSeconds(5);

  await act(() => app.setOnline(false));

  expect(screen.getByTestId('tracking-indicator')).toHaveTextContent(
    /Offline$/,
  );
});

test('a refused step is shown with its reason', async () => {
  const { server, trip } = await startTrip();
  server.on(trip.stepRoute, createRefusalHandler(409, 'step_out_of_order'));

  await pressButton('Arrived at pickup');

  expect(screen.getByText(/^A step doesn't follow/)).toBeOnTheScreen();
});

test('declining background location opens the settings only on the next request', async () => {
  const { adapters, services } = await startTrip();
  adapters.location.access.permission = 'whileUsing';
  await act(() => services.trips.refreshAccess());

  await pressButton(/Allow all the time/);
  await pressButton(/Allow all the time/);

  expect(adapters.launcher.openLocationSettings).toHaveBeenCalledTimes(1);
});

test('the bar on the tabs returns to the running trip', async () => {
  await startTrip();
  await pressButton('Minimize trip');
  await pressButton('Back');
  await pressTab('Invoices');

  await pressCard('running-trip-bar');

  expect(getButton('Arrived at pickup')).toBeOnTheScreen();
});

test('signing out warns of the steps that are not uploaded', async () => {
  const app = await startTrip();
  await waitSeconds(5);
  await act(() => app.setOnline(false));
  await pressButton('Arrived at pickup');
  await pressButton('Minimize trip');
  await pressButton('Back');
  await pressTab('Profile');

  await pressButton(/Sign out/);

  expect(screen.getByText(/^1 trip update hasn't uploaded/)).toBeOnTheScreen();
});
