import {
  createServices,
  type Services,
} from '../../src/services/createServices';
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { FakeServer } from './fakeServer';
import { buildDevice, buildPage, buildProfile, RULES } from './fixtures';
import { flushPromises } from './timers';

const EMPTY_LIST_ROUTES = [
  'GET /offers',
  'GET /bids',
  'GET /assignments',
  'GET /invoices',
  'GET /vehicles',
  'GET /notifications',
  'GET /deletion-requests',
];

/** Serves a provider who has no data yet. */
export function createFakeServer(): FakeServer {
  const server = new FakeServer();
  server.on('POST /auth/login', () => ({
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
  }));
  server.on('POST /auth/refresh', () => ({
    accessToken: 'access-2',
    refreshToken: 'refresh-2',
  }));
  server.on('POST /auth/logout', () => undefined);
  server.on('GET /rules', () => RULES);
  server.on('GET /me', () => buildProfile());
  server.on('GET /devices/me', () => buildDevice());
  server.on('PATCH /devices/me', () => buildDevice());
  server.on('GET /offer-counts', () => ({ openCount: 0, closingSoonCount: 0 }));
  server.on('GET /notification-counts', () => ({ unreadCount: 0 }));
  server.on('GET /invoice-totals', () => ({
    submittedCents: 0,
    acceptedCents: 0,
    disputedCents: 0,
  }));
  EMPTY_LIST_ROUTES.forEach(route => server.on(route, () => buildPage([])));
  return server;
}

interface Options {
  isSignedIn?: boolean;
  adapters?: FakeAdapters;
  server?: FakeServer;
}

export interface TestApp {
  services: Services;
  adapters: FakeAdapters;
  server: FakeServer;
  signIn(): Promise<void>;
  /** Replaces `services` with a new start on the same phone. */
  restart(): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
}

// Module state, because Jest accepts `afterEach` only outside a test.
const startedApps: TestApp[] = [];

afterEach(() =>
  Promise.all(startedApps.splice(0).map(app => app.services.dispose())),
);

/** The real services on a fake phone and server, disposed after the test. */
export async function createTestServices({
  isSignedIn = true,
  adapters = createFakeAdapters(),
  server = createFakeServer(),
}: Options = {}): Promise<TestApp> {
  server.install();
  const app: TestApp = {
    services: createServices(adapters),
    adapters,
    server,
    async signIn() {
      await app.services.session.signIn('dana@example.com', 'password');
      await flushPromises();
    },
    async restart() {
      await app.services.dispose();
      app.services = createServices(adapters);
      await flushPromises();
    },
    async setOnline(isOnline) {
      server.isReachable = isOnline;
      server.getOpenSockets().forEach(socket => socket.drop());
      adapters.network.set(isOnline);
      await flushPromises();
    },
  };
  startedApps.push(app);
  await app.services.ready;
  if (isSignedIn) {
    await app.signIn();
  }
  return app;
}
