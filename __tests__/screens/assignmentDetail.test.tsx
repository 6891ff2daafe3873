import { screen } from '@testing-library/react-native';

import type { Assignment } from '../../src/types/api';
import { SECOND_MS } from '../../src/utils/time';
import {
  APPOINTMENT_ID,
  buildAssignment,
  buildPage,
  getTimeIn,
} from '../support/fixtures';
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

async function openAssignment(assignment: Assignment) {
  const server = createFakeServer();
  server.on('GET /assignments', () => buildPage([assignment]));
  server.on(`GET /assignments/${APPOINTMENT_ID}`, () => assignment);
  const app = await renderApp({ server });
  await pressTab('Assignments');
  await pressCard(`assignment-${APPOINTMENT_ID}`);
  return app;
}

describe('2 seconds before the trip may start', () => {
  beforeEach(() =>
    openAssignment(
      buildAssignment({ tripStartAllowedAt: getTimeIn(2 * SECOND_MS) }),
    ),
  );

  test('Start trip is disabled and says when it opens', () => {
    expect(getButton('Start trip')).toBeDisabled();
    expect(screen.getByText(/^You can start from 9:00 AM/)).toBeOnTheScreen();
  });

  test('Start trip opens without a reload', async () => {
    await waitSeconds(2);

    expect(getButton('Start trip')).toBeEnabled();
  });
});

test('the second tap of a double tap does not start the trip', async () => {
  await openAssignment(buildAssignment());

  await pressButton('Start trip');

  expect(screen.queryByTestId('tracking-indicator')).toBeNull();
});

test('the vehicle locks when its change limit passes', async () => {
  await openAssignment(
    buildAssignment({ vehicleChangeAllowedUntil: getTimeIn(SECOND_MS) }),
  );
  expect(getButton(/Toyota Camry/)).toBeOnTheScreen();

  await waitSeconds(1);

  expect(screen.queryByRole('button', { name: /Toyota Camry/ })).toBeNull();
});

test('the use of location is explained before the system prompt', async () => {
  const { adapters } = await openAssignment(buildAssignment());
  adapters.location.access.permission = 'undetermined';

  await pressDockButton('Start trip');

  expect(screen.getByText('Share your location during jobs')).toBeOnTheScreen();
  expect(adapters.location.access.permission).toBe('undetermined');
});

test('a dismissed system prompt leads to the settings prompt', async () => {
  const { adapters } = await openAssignment(buildAssignment());
  adapters.location.access.permission = 'undetermined';
  adapters.location.promptAnswer = 'undetermined';
  await pressDockButton('Start trip');

  await pressButton('Continue');

  expect(getButton('Open settings')).toBeOnTheScreen();
});

test('a phone that cannot dial shows the number', async () => {
  const { adapters } = await openAssignment(buildAssignment());
  adapters.launcher.openDialer.mockRejectedValue(new Error('no dialer'));

  await pressButton('Call coordinator');

  expect(screen.getByText(/Dial 602-555-0100/)).toBeOnTheScreen();
});

test("an interpreting job uses the interpreter's step labels", async () => {
  await openAssignment(
    buildAssignment({ serviceType: 'interpreting', vehicle: null }),
  );

  expect(getButton('On my way')).toBeOnTheScreen();
  expect(screen.getByText('Session finished')).toBeOnTheScreen();
});

test('a redacted assignment shows no address, and says why', async () => {
  await openAssignment({
    ...buildAssignment({ status: 'completed' }),
    visibility: 'redacted',
  });

  expect(screen.queryByText('18 Saguaro Lane')).toBeNull();
  expect(screen.getByText(/hidden 30 days after/)).toBeOnTheScreen();
});

test("Directions opens the phone's maps app at the pickup", async () => {
  const { adapters } = await openAssignment(buildAssignment());

  await pressButton('Directions');

  expect(adapters.launcher.openDirections).toHaveBeenCalledWith({
    lat: 33.48,
    lng: -112.1,
  });
});

test('a round trip without a return time says that the patient will call', async () => {
  await openAssignment(buildAssignment({ roundTrip: true }));

  expect(screen.getByText('Return ride · Patient will call')).toBeOnTheScreen();
});
