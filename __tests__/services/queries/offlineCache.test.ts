import { MAX_CACHE_AGE_MS } from '../../../src/services/queries/cacheExpiry';
import { MAX_PERSISTED_PAGE_COUNT } from '../../../src/services/queries/cachePersistence';
import type { FullAssignment } from '../../../src/types/api';
import { HOUR_MS } from '../../../src/utils/time';
import { createFailureHandler } from '../../support/fakeServer';
import {
  APPOINTMENT_ID,
  buildAssignment,
  buildOffer,
  buildPage,
  buildVehicle,
  getTimeIn,
} from '../../support/fixtures';
import { createTestServices, type TestApp } from '../../support/testServices';
import { advanceSeconds } from '../../support/timers';

jest.useFakeTimers();

/** Caches one assignment's list and detail, then goes offline. */
async function cacheAssignment(
  overrides?: Partial<FullAssignment>,
): Promise<TestApp> {
  const app = await createTestServices();
  const { queryClient, queries } = app.services;
  const assignment = buildAssignment({
    patientFirstName: 'Marisol',
    pickupAddress: '18 Saguaro Lane',
    ...overrides,
  });
  app.server.on('GET /assignments', () => buildPage([assignment]));
  app.server.on(`GET /assignments/${APPOINTMENT_ID}`, () => assignment);
  await queryClient.fetchInfiniteQuery(queries.assignments('past'));
  await queryClient.fetchQuery(queries.assignment(APPOINTMENT_ID));
  await app.setOnline(false);
  return app;
}

function getCachedAssignments({ services: { queryClient, queries } }: TestApp) {
  return queryClient.getQueryData(queries.assignments('past').queryKey)
    ?.pages[0]?.items;
}

test('an offline cold start shows the cached list', async () => {
  const app = await cacheAssignment();

  await app.restart();

  expect(getCachedAssignments(app)).toMatchObject([
    { patientFirstName: 'Marisol' },
  ]);
});

test('a failed refetch does not erase the stored list', async () => {
  const app = await cacheAssignment();
  const { queryClient, queries } = app.services;
  app.server.on('GET /assignments', createFailureHandler('timeout'));
  await app.setOnline(true);
  await queryClient.prefetchInfiniteQuery({
    ...queries.assignments('past'),
    retry: false,
  });

  await app.restart();

  expect(getCachedAssignments(app)).toHaveLength(1);
});

test("an assignment that was never opened starts from the list's copy", async () => {
  const { services, server } = await createTestServices();
  const { queryClient, queries } = services;
  server.on('GET /assignments', () => buildPage([buildAssignment()]));
  await queryClient.fetchInfiniteQuery(queries.assignments('today'));

  expect(
    await queryClient.ensureQueryData(queries.assignment(APPOINTMENT_ID)),
  ).toEqual(buildAssignment());
});

test('only the first pages of a long list are stored', async () => {
  const app = await createTestServices();
  const offers = app.services.queries.offers();
  app.server.on('GET /offers', () => buildPage([buildOffer()], 'next'));
  await app.services.queryClient.fetchInfiniteQuery({ ...offers, pages: 10 });

  await app.restart();

  expect(
    app.services.queryClient.getQueryData(offers.queryKey)?.pages,
  ).toHaveLength(MAX_PERSISTED_PAGE_COUNT);
});

test('the vehicles query reads every page', async () => {
  const { services, server } = await createTestServices();
  server.on('GET /vehicles', ({ query }) =>
    buildPage([buildVehicle()], query.cursor ? null : 'next'),
  );

  expect(
    await services.queryClient.fetchQuery(services.queries.vehicles()),
  ).toHaveLength(2);
});

test('patient data stays until it expires', async () => {
  const app = await cacheAssignment({
    patientDataExpiresAt: getTimeIn(60_001),
  });

  await advanceSeconds(60);

  expect(getCachedAssignments(app)).toMatchObject([{ visibility: 'full' }]);
});

test('patient data expires offline while the app runs', async () => {
  const app = await cacheAssignment({
    patientDataExpiresAt: getTimeIn(60_000),
  });

  await advanceSeconds(60);

  expect(getCachedAssignments(app)).toMatchObject([
    { visibility: 'redacted', amountCents: 10_000 },
  ]);
});

test('expired patient data is erased from storage on an offline cold start', async () => {
  const app = await cacheAssignment({
    patientDataExpiresAt: getTimeIn(HOUR_MS),
  });
  jest.setSystemTime(Date.now() + HOUR_MS);

  await app.restart();

  expect(app.adapters.storage.getAllText()).not.toMatch(/Marisol|Saguaro/);
});

test('data older than 7 days is erased, even with no known expiry', async () => {
  const app = await cacheAssignment({ patientDataExpiresAt: null });
  jest.setSystemTime(Date.now() + MAX_CACHE_AGE_MS + 1);

  await app.restart();

  expect(app.adapters.storage.getAllText()).not.toContain('Marisol');
});
