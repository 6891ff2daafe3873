import { act, screen } from '@testing-library/react-native';

import {
  pressCard,
  renderApp,
  flushUpdates,
  waitSeconds,
} from '../screens/renderApp';
import { buildNotification } from '../support/fixtures';
import { createTestServices } from '../support/testServices';

test.each([
  ['offer', null, 'Offer'],
  ['bid_lost', null, 'Offer'],
  ['offer_cancelled', null, 'Offer'],
  ['offer_expired', null, 'Offer'],
  ['bid_won', null, 'Assignment'],
  ['reminder', null, 'Assignment'],
  ['cancelled', null, 'Assignment'],
  ['invoice_accepted', 'invoice-1', 'Invoice'],
  ['invoice_disputed', 'invoice-1', 'Invoice'],
] as const)(
  'the %s banner opens its screen',
  async (type, invoiceId, title) => {
    const { services } = await renderApp();
    const banner = buildNotification({ type, invoiceId });
    act(() => services.stores.notification.setState({ banner }));

    await pressCard('notification-banner');

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

test('a notification tapped while signed out opens after the sign-in', async () => {
  const app = await renderApp({ isSignedIn: false });
  const opened = buildNotification({ type: 'bid_won' });
  act(() => app.services.stores.notification.setState({ opened }));

  await act(() => app.signIn());
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Assignment' })).toBeOnTheScreen();
});

test('a tap that launches the app opens its screen', async () => {
  const { adapters, services } = await createTestServices();
  await services.dispose();
  adapters.localNotifications.launchPayload = JSON.stringify(
    buildNotification({ type: 'bid_won' }),
  );

  await renderApp({ adapters, isSignedIn: false });

  expect(screen.getByRole('heading', { name: 'Assignment' })).toBeOnTheScreen();
});

test('a banner closes after 6 seconds', async () => {
  const { services } = await renderApp();
  const banner = buildNotification();
  act(() => services.stores.notification.setState({ banner }));

  await waitSeconds(6);

  expect(screen.queryByTestId('notification-banner')).toBeNull();
});
