import {
  createFailureHandler,
  createRefusalHandler,
} from '../../support/fakeServer';
import { buildPage } from '../../support/fixtures';
import { createTestServices } from '../../support/testServices';
import { flushPromises } from '../../support/timers';

async function createAppWithExpiredToken() {
  const app = await createTestServices();
  app.server.on('GET /offers', ({ accessToken }) =>
    accessToken === 'access-2'
      ? buildPage([])
      : createRefusalHandler(401, 'invalid_token')(),
  );
  return app;
}

test('a 401 refreshes the token and repeats the request', async () => {
  const { services } = await createAppWithExpiredToken();

  expect(await services.api.listOffers()).toEqual(buildPage([]));
});

test('the refreshed tokens are saved', async () => {
  const { services, adapters } = await createAppWithExpiredToken();

  await services.api.listOffers();

  expect(adapters.tokenStorage.tokens?.refreshToken).toBe('refresh-2');
});

test('simultaneous 401s share one refresh', async () => {
  const { services, server } = await createAppWithExpiredToken();

  await Promise.all([1, 2, 3].map(() => services.api.listOffers()));

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a second 401 is not repeated', async () => {
  const { services, server } = await createTestServices();
  server.on('GET /offers', createRefusalHandler(401, 'invalid_token'));

  await expect(services.api.listOffers()).rejects.toMatchObject({
    status: 401,
  });

  expect(server.getRequests('GET /offers')).toHaveLength(2);
});

test('a refused refresh ends the session as expired', async () => {
  const { services, server } = await createAppWithExpiredToken();
  server.on('POST /auth/refresh', createRefusalHandler(401, 'invalid_token'));

  await Promise.allSettled([services.api.listOffers(), flushPromises()]);

  expect(services.stores.session.getState()).toMatchObject({
    status: 'signedOut',
    signOutReason: 'expired',
  });
});

test.each([
  ['a timeout', createFailureHandler('timeout')],
  ['a lost connection', createFailureHandler('network')],
  ['a 503', createRefusalHandler(503, 'service_unavailable')],
  ['a 429', createRefusalHandler(429, 'rate_limited')],
])('%s during a refresh keeps the session', async (_name, handler) => {
  const { services, server } = await createAppWithExpiredToken();
  server.on('POST /auth/refresh', handler);

  await Promise.allSettled([services.api.listOffers(), flushPromises()]);

  expect(services.stores.session.getState().status).toBe('signedIn');
});

test('a refresh that is answered after sign-out saves no tokens', async () => {
  const { services, server, adapters } = await createAppWithExpiredToken();
  server.on('POST /auth/refresh', async () => {
    await services.session.signOut();
    return { accessToken: 'access-2', refreshToken: 'refresh-2' };
  });

  await expect(services.api.listOffers()).rejects.toThrow();

  expect(adapters.tokenStorage.tokens).toBeNull();
});
