import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFailureHandler } from '../support/fakeServer';
import { buildDevice } from '../support/fixtures';
import {
  pressButton,
  pressDockButton,
  pressTab,
  renderApp,
  flushUpdates,
} from './renderApp';

function getOffersSwitch() {
  return screen.getByRole('switch', { name: 'New offers' });
}

test('a notification toggle shows the value that the server stored', async () => {
  const { server } = await renderApp();
  server.on('PATCH /devices/me', () => buildDevice({ offers: false }));
  await pressTab('Profile');

  fireEvent.press(getOffersSwitch());
  await flushUpdates();

  expect(getOffersSwitch()).not.toBeChecked();
});

test('a toggle that fails to save returns to its value and says why', async () => {
  const { server } = await renderApp();
  server.on('PATCH /devices/me', createFailureHandler('network'));
  await pressTab('Profile');

  fireEvent.press(getOffersSwitch());
  await flushUpdates();

  expect(getOffersSwitch()).toBeChecked();
  expect(screen.getByText(/^We couldn't reach Tenderway/)).toBeOnTheScreen();
});

describe('while the phone blocks notifications', () => {
  const WARNING = 'Notifications are off on this phone';

  async function openProfile() {
    const { adapters } = await renderApp();
    adapters.localNotifications.isPermitted = false;
    await pressTab('Profile');
    return adapters;
  }

  test("a warning leads to the app's settings", async () => {
    const { launcher } = await openProfile();

    await pressButton(/Open settings/);

    expect(launcher.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('the warning leaves when the provider returns with the permission', async () => {
    const { lifecycle, localNotifications } = await openProfile();
    expect(screen.getByText(WARNING)).toBeOnTheScreen();

    act(() => lifecycle.set(false));
    localNotifications.isPermitted = true;
    act(() => lifecycle.set(true));
    await flushUpdates();

    expect(screen.queryByText(WARNING)).toBeNull();
  });
});

test('choosing a theme selects its picture', async () => {
  await renderApp();
  await pressTab('Profile');
  await pressButton(/Display/);

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await flushUpdates();

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('choosing Español translates the open screen', async () => {
  await renderApp();
  await pressTab('Profile');
  await pressButton(/Display/);

  fireEvent.press(screen.getByRole('radio', { name: 'Español' }));
  await flushUpdates();

  expect(screen.getByText('Idioma')).toBeOnTheScreen();
});

test('a vehicle that fails to save keeps its input and its client id', async () => {
  const { server } = await renderApp();
  server.on('POST /vehicles', createFailureHandler('timeout'));
  await pressTab('Profile');
  await pressButton(/Vehicles/);
  await pressDockButton('Add vehicle');
  ['Make', 'Model', 'Color', 'Plate', 'Passenger seats'].forEach(label =>
    fireEvent.changeText(screen.getByLabelText(label), '12'),
  );

  await pressDockButton('Save vehicle');
  await pressDockButton('Save vehicle');

  const [first, second] = server.getRequests('POST /vehicles');
  expect(first?.body).toMatchObject({ id: expect.any(String), make: '12' });
  expect(second?.body).toEqual(first?.body);
});
