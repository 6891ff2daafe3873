import { fireEvent, screen } from '@testing-library/react-native';

import { fail } from '../support/fakeServer';
import { buildDevice } from '../support/fixtures';
import { pressButton, pressTab, renderApp, settle } from './renderApp';

function getOffersSwitch() {
  return screen.getByRole('switch', { name: 'New offers' });
}

test('a notification toggle shows the value that the server stored', async () => {
  const { server } = await renderApp();
  server.on('PATCH /devices/me', () => buildDevice({ offers: false }));
  await pressTab('Profile');

  fireEvent.press(getOffersSwitch());
  await settle();

  expect(getOffersSwitch()).not.toBeChecked();
});

test('a toggle that fails to save returns to its value and says why', async () => {
  const { server } = await renderApp();
  server.on('PATCH /devices/me', fail('network'));
  await pressTab('Profile');

  fireEvent.press(getOffersSwitch());
  await settle();

  expect(getOffersSwitch()).toBeChecked();
  expect(screen.getByText(/^We couldn't reach Tenderway/)).toBeOnTheScreen();
});

test('choosing Español translates the open screen', async () => {
  await renderApp();
  await pressTab('Profile');
  await pressButton(/Display/);

  fireEvent.press(screen.getByRole('radio', { name: 'Español' }));
  await settle();

  expect(screen.getByText('Idioma')).toBeOnTheScreen();
});

test('a vehicle that fails to save keeps its input and its client id', async () => {
  const { server } = await renderApp();
  server.on('POST /vehicles', fail('timeout'));
  await pressTab('Profile');
  await pressButton(/Vehicles/);
  await pressButton('Add vehicle');
  ['Make', 'Model', 'Color', 'Plate', 'Passenger seats'].forEach(label =>
    fireEvent.changeText(screen.getByLabelText(label), '12'),
  );

  await pressButton('Save vehicle');
  await pressButton('Save vehicle');

  const [first, second] = server.getRequests('POST /vehicles');
  expect(first?.body).toMatchObject({ id: expect.any(String), make: '12' });
  expect(second?.body).toEqual(first?.body);
});
