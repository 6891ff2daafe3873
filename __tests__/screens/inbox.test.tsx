import { screen } from '@testing-library/react-native';

import type { InboxNotification } from '../../src/types/api';
import { DAY_MS } from '../../src/utils/time';
import { buildNotification, buildPage, getTimeIn } from '../support/fixtures';
import { pressButton, renderApp, flushUpdates, waitSeconds } from './renderApp';

async function openInbox(notifications: InboxNotification[]) {
  const app = await renderApp();
  app.server.on('GET /notifications', () => buildPage(notifications));
  await pressButton('Notifications');
  await flushUpdates();
  return app;
}

test('each day has one heading', async () => {
  await openInbox([
    buildNotification({ id: 'first' }),
    buildNotification({ id: 'second' }),
    buildNotification({ id: 'third', createdAt: getTimeIn(-DAY_MS) }),
  ]);

  expect(screen.getAllByText(/^Today, /)).toHaveLength(1);
  expect(screen.getAllByText(/^Yesterday, /)).toHaveLength(1);
});

test("an offer's title leaves the date to its body", async () => {
  await openInbox([buildNotification()]);

  expect(screen.getByText('New offer')).toBeOnTheScreen();
});

test('only an unread notification has a dot', async () => {
  await openInbox([
    buildNotification({ id: 'unread' }),
    buildNotification({ id: 'read', readAt: getTimeIn(0) }),
  ]);

  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
});

test('leaving marks every notification read', async () => {
  const { server } = await openInbox([buildNotification()]);

  await pressButton('Back');
  await waitSeconds(2);

  expect(server.getRequests('POST /notifications/read')).toMatchObject([
    { body: {} },
  ]);
});
