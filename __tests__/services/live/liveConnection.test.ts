import { createRefusalHandler } from '../../support/fakeServer';
import { createTestServices } from '../../support/testServices';
import { advanceSeconds, flushPromises } from '../../support/timers';

jest.useFakeTimers();

test('the token travels in the subprotocol, not in the URL', async () => {
  const { server } = await createTestServices();

  expect(server.sockets).toMatchObject([
    { url: 'wss://api.example.com/live', protocols: ['bearer', 'access-1'] },
  ]);
});

test('a socket that answers pings stays open', async () => {
  const { server } = await createTestServices();

  await advanceSeconds(300);

  expect(server.sockets).toHaveLength(1);
});

test('a missed pong replaces the socket', async () => {
  const { server } = await createTestServices();
  server.sockets.forEach(socket =>
    Object.assign(socket, { answersPings: false }),
  );

  await advanceSeconds(36);

  expect(server.sockets).toMatchObject([
    { isClosed: true },
    { isClosed: false },
  ]);
});

test('reconnection backs off while the server is unreachable', async () => {
  const app = await createTestServices();

  await app.setOnline(false);
  await advanceSeconds(120);

  expect(app.server.sockets.length).toBeGreaterThan(6);
  expect(app.server.sockets.length).toBeLessThan(15);
});

test('a returning connection skips the backoff', async () => {
  const app = await createTestServices();
  await app.setOnline(false);
  await advanceSeconds(120);

  await app.setOnline(true);

  expect(app.server.getOpenSockets()).toHaveLength(1);
});

test('returning to the foreground replaces the socket', async () => {
  const { adapters, server } = await createTestServices();

  adapters.lifecycle.set(false);
  adapters.lifecycle.set(true);

  expect(server.sockets).toMatchObject([
    { isClosed: true },
    { isClosed: false },
  ]);
});

test('close code 4401 reconnects with a refreshed token', async () => {
  const { server } = await createTestServices();

  server.sockets[0]?.drop(4401);
  await advanceSeconds(1);

  expect(server.getOpenSockets()).toMatchObject([
    { protocols: ['bearer', 'access-2'] },
  ]);
});

test('close code 4401 ends a revoked session', async () => {
  const { server, services } = await createTestServices();
  server.on('POST /auth/refresh', createRefusalHandler(401, 'invalid_token'));

  server.sockets[0]?.drop(4401);
  await flushPromises();

  expect(services.stores.session.getState().signOutReason).toBe('expired');
});

test('close code 4403 ends the session as suspended', async () => {
  const { server, services } = await createTestServices();

  server.sockets[0]?.drop(4403);
  await flushPromises();

  expect(services.stores.session.getState().signOutReason).toBe('suspended');
});

test('signing out closes the socket for good', async () => {
  const { server, services } = await createTestServices();

  await services.session.signOut();
  await advanceSeconds(60);

  expect(server.getOpenSockets()).toEqual([]);
});
