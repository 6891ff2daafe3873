import { createServices } from '../../src/services/createServices';
import { createFakeAdapters } from '../support/fakeAdapters';
import {
  createFailureHandler,
  createRefusalHandler,
} from '../support/fakeServer';
import { buildAssignment, buildPage, buildProfile } from '../support/fixtures';
import { createFakeServer, createTestServices } from '../support/testServices';
import { flushPromises } from '../support/timers';

test('signing in loads the provider', async () => {
  const { services } = await createTestServices();

  expect(services.stores.session.getState()).toMatchObject({
    status: 'signedIn',
    provider: buildProfile(),
  });
});

test('a refused sign-in rejects with its code', async () => {
  const app = await createTestServices({ isSignedIn: false });
  app.server.on(
    'POST /auth/login',
    createRefusalHandler(404, 'provider_not_onboarded'),
  );

  await expect(app.signIn()).rejects.toMatchObject({
    code: 'provider_not_onboarded',
  });
});

test('a sign-in whose profile request fails leaves no tokens', async () => {
  const app = await createTestServices({ isSignedIn: false });
  app.server.on('GET /me', createFailureHandler('timeout'));

  await expect(app.signIn()).rejects.toMatchObject({ kind: 'timeout' });

  expect(app.adapters.tokenStorage.tokens).toBeNull();
});

test('changing the password signs in', async () => {
  const { services, server } = await createTestServices({ isSignedIn: false });
  server.on('POST /auth/password', () => ({
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
  }));

  await services.session.changePassword(
    'dana@example.com',
    'temporary',
    'a new password',
  );

  expect(services.stores.session.getState().status).toBe('signedIn');
});

test('an offline cold start restores the session', async () => {
  const app = await createTestServices();
  await app.setOnline(false);

  await app.restart();

  expect(app.services.stores.session.getState()).toMatchObject({
    status: 'signedIn',
    provider: buildProfile(),
  });
});

test('tokens left in the keychain by an earlier install are cleared', async () => {
  const adapters = createFakeAdapters();
  adapters.tokenStorage.tokens = { accessToken: 'old', refreshToken: 'old' };

  await createTestServices({ adapters, isSignedIn: false });

  expect(adapters.tokenStorage.tokens).toBeNull();
});

test('an unreadable keychain opens Sign-in', async () => {
  const adapters = createFakeAdapters();
  adapters.tokenStorage.loadTokens = () => Promise.reject(new Error('locked'));

  const { services } = await createTestServices({
    adapters,
    isSignedIn: false,
  });

  expect(services.stores.session.getState().status).toBe('signedOut');
});

test('a suspension ends the session on the next request', async () => {
  const { services, server } = await createTestServices();
  server.on('GET /offers', createRefusalHandler(403, 'account_suspended'));

  await Promise.allSettled([services.api.listOffers(), flushPromises()]);

  expect(services.stores.session.getState()).toMatchObject({
    status: 'signedOut',
    signOutReason: 'suspended',
  });
});

test('signing out revokes the refresh token', async () => {
  const { services, server } = await createTestServices();

  await services.session.signOut();
  await flushPromises();

  expect(server.getRequests('POST /auth/logout')).toMatchObject([
    { body: { refreshToken: 'refresh-1' } },
  ]);
});

test('signing out offline lasts through a restart', async () => {
  const app = await createTestServices();
  await app.setOnline(false);

  await app.services.session.signOut();
  await app.restart();

  expect(app.services.stores.session.getState().status).toBe('signedOut');
});

test('signing out clears cached data from memory and storage', async () => {
  const { services, server, adapters } = await createTestServices();
  server.on('GET /assignments', () =>
    buildPage([buildAssignment({ patientFirstName: 'Marisol' })]),
  );
  await services.queryClient.fetchInfiniteQuery(
    services.queries.assignments('today'),
  );

  await services.session.signOut();

  expect(services.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(adapters.storage.getAllText()).not.toContain('Marisol');
});

test('a sign-in that overtakes the restore starts the services once', async () => {
  const server = createFakeServer();
  server.install();
  const adapters = createFakeAdapters();
  // Delays the restore, which waits for the settings, until the sign-in is done.
  const getItem = adapters.storage.getItem.bind(adapters.storage);
  adapters.storage.getItem = key =>
    key === 'settings' ? flushPromises().then(() => null) : getItem(key);
  const services = createServices(adapters);

  await services.session.signIn('dana@example.com', 'password');
  await services.ready;
  const socketCount = server.getOpenSockets().length;
  await services.dispose();

  expect(socketCount).toBe(1);
});
