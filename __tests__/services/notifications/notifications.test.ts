import type { InboxNotification } from '../../../src/types/api';
import { createFakeAdapters } from '../../support/fakeAdapters';
import { createFailureHandler } from '../../support/fakeServer';
import {
  buildDevice,
  buildNotification,
  buildPage,
  getTimeIn,
} from '../../support/fixtures';
import {
  createFakeServer,
  createTestServices,
  type TestApp,
} from '../../support/testServices';
import { advanceSeconds, flushPromises } from '../../support/timers';

jest.useFakeTimers();

function sendNotification(
  { server }: TestApp,
  overrides?: Partial<InboxNotification>,
): InboxNotification {
  const notification = buildNotification(overrides);
  server.broadcast({ type: 'notification.created', notification });
  return notification;
}

function getState({ services }: TestApp) {
  return services.stores.notification.getState();
}

describe('delivery', () => {
  test('in the foreground it is a banner', async () => {
    const app = await createTestServices();

    const notification = sendNotification(app);

    expect(getState(app).banner).toEqual(notification);
    expect(app.adapters.localNotifications.shown).toEqual([]);
  });

  test('in the background it is a local notification', async () => {
    const app = await createTestServices();
    app.adapters.lifecycle.set(false);

    sendNotification(app, { type: 'offer', estDistanceKm: 12 });

    expect(JSON.stringify(app.adapters.localNotifications.shown)).toMatch(
      /New offer.*12\skm/,
    );
    expect(getState(app).banner).toBeNull();
  });

  test('a tap opens its notification', async () => {
    const app = await createTestServices();
    const { lifecycle, localNotifications } = app.adapters;
    lifecycle.set(false);
    const notification = sendNotification(app);

    localNotifications.shown.forEach(({ payload }) =>
      localNotifications.taps.emit(payload),
    );

    expect(getState(app).opened).toEqual(notification);
  });

  test('a tap that launches the app opens its notification', async () => {
    const app = await createTestServices();
    const notification = buildNotification();
    app.adapters.localNotifications.launchPayload =
      JSON.stringify(notification);

    await app.restart();

    expect(getState(app).opened).toEqual(notification);
  });
});

describe('with every toggle off', () => {
  test.each<[InboxNotification['type'], boolean]>([
    ['offer', false],
    ['bid_lost', false],
    ['reminder', false],
    ['invoice_accepted', false],
    ['invoice_disputed', false],
    ['bid_won', true],
    ['cancelled', true],
  ])('%s is shown: %s', async (type, isShown) => {
    const server = createFakeServer();
    server.on('PATCH /devices/me', () =>
      buildDevice({
        offers: false,
        bidLost: false,
        reminders: false,
        invoices: false,
      }),
    );
    const app = await createTestServices({ server });

    sendNotification(app, { type });

    expect(getState(app).banner !== null).toBe(isShown);
  });
});

describe('after a reconnect', () => {
  async function reconnectWithInbox(
    app: TestApp,
    notification: InboxNotification,
  ) {
    app.server.on('GET /notifications', () => buildPage([notification]));
    await app.restart();
    return getState(app).banner;
  }

  test('a missed notification is shown', async () => {
    const app = await createTestServices();
    const missed = buildNotification();

    expect(await reconnectWithInbox(app, missed)).toEqual(missed);
  });

  test('one that was already shown is not', async () => {
    const app = await createTestServices();

    expect(await reconnectWithInbox(app, sendNotification(app))).toBeNull();
  });

  test('one that was read on another phone is not', async () => {
    const app = await createTestServices();

    expect(
      await reconnectWithInbox(
        app,
        buildNotification({ readAt: getTimeIn(0) }),
      ),
    ).toBeNull();
  });

  test('one from before the sign-in is not', async () => {
    const app = await createTestServices();

    expect(
      await reconnectWithInbox(
        app,
        buildNotification({ createdAt: getTimeIn(-1_000) }),
      ),
    ).toBeNull();
  });
});

describe('device registration', () => {
  function getLastRegistration({ server }: TestApp) {
    return server.getRequests('PATCH /devices/me').at(-1)?.body;
  }

  test('sends the push handle, platform and language', async () => {
    const app = await createTestServices();

    expect(getLastRegistration(app)).toEqual({
      pushHandle: 'socket',
      platform: 'ios',
      prefs: { language: 'en' },
    });
  });

  test('sends no handle if notifications are denied', async () => {
    const adapters = createFakeAdapters();
    adapters.localNotifications.isPermitted = false;

    const app = await createTestServices({ adapters });

    expect(getLastRegistration(app)).toMatchObject({ pushHandle: null });
  });

  test('follows a change of language', async () => {
    const app = await createTestServices();

    app.services.stores.settings.setState({ language: 'es' });
    await flushPromises();

    expect(getLastRegistration(app)).toMatchObject({
      prefs: { language: 'es' },
    });
  });

  test('is repeated after a failure', async () => {
    const server = createFakeServer();
    server.on('PATCH /devices/me', createFailureHandler('timeout'));
    await createTestServices({ server });

    await advanceSeconds(1);

    expect(server.getRequests('PATCH /devices/me')).toHaveLength(2);
  });
});
