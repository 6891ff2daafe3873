import {
  createFailureHandler,
  createRefusalHandler,
} from '../../support/fakeServer';
import { FakeTrip } from '../../support/fakeTrip';
import { buildProfile, RULES } from '../../support/fixtures';
import { advanceSeconds } from '../../support/timers';
import {
  ALL_STEP_TYPES,
  createRunningTrip,
  createTripScenario,
} from '../../support/tripScenario';

jest.useFakeTimers();

test('a step is uploaded at once', async () => {
  const { serverTrip } = await createRunningTrip();

  expect(serverTrip.getStepTypes()).toEqual(['en_route']);
});

test('each point is uploaded within 5 seconds', async () => {
  const { serverTrip, drive } = await createRunningTrip();

  await drive(120, 130);

  const delaysMs = serverTrip.points.map(
    (point, index) =>
      Number(serverTrip.pointArrivalTimesMs[index]) -
      Date.parse(point.recordedAt),
  );
  expect(delaysMs.length).toBeGreaterThan(100);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(5_000);
});

test('points recorded offline keep their timestamps', async () => {
  const app = await createRunningTrip();
  const startMs = Date.now();
  await app.setOnline(false);
  await advanceSeconds(35);

  await app.setOnline(true);

  const offsetsS = app.serverTrip.points.map(point =>
    Math.round((Date.parse(point.recordedAt) - startMs) / 1_000),
  );
  expect(offsetsS).toEqual([0, 10, 20, 30]);
});

test("a backlog is sent in batches of the server's maximum length", async () => {
  const app = await createRunningTrip();
  await app.setOnline(false);
  await app.drive(RULES.pointBatchMaxLength + 10, 130);

  await app.setOnline(true);

  expect(app.serverTrip.batchLengths.slice(-2)).toEqual([
    RULES.pointBatchMaxLength,
    10,
  ]);
});

test('uploads do not wait for the phone to report a connection', async () => {
  const app = await createTripScenario();
  app.adapters.network.set(false);

  await app.startTrip();

  expect(app.serverTrip.getStepTypes()).toEqual(['en_route']);
});

test.each([
  ['timeouts', createFailureHandler('timeout')],
  ['500s', createRefusalHandler(500, 'internal_error')],
  ['429s', createRefusalHandler(429, 'rate_limited')],
])('a step is still delivered after an hour of %s', async (_name, handler) => {
  const app = await createTripScenario();
  app.server.on(app.serverTrip.stepRoute, handler);
  await app.startTrip();
  await advanceSeconds(3_600);

  app.serverTrip.installHandlers();
  await advanceSeconds(30);

  expect(app.serverTrip.getStepTypes()).toEqual(['en_route']);
});

test('new points do not shorten the backoff', async () => {
  const app = await createRunningTrip();
  app.server.on(app.serverTrip.pointRoute, createFailureHandler('network'));

  await app.drive(300, 130);

  expect(app.server.getRequests(app.serverTrip.pointRoute).length).toBeLessThan(
    27,
  );
});

test('a trip whose uploads keep failing does not delay the next one', async () => {
  const app = await createTripScenario();
  const nextTrip = new FakeTrip(app.server, 'appointment-2');
  app.server.on(
    app.serverTrip.stepRoute,
    createRefusalHandler(500, 'internal_error'),
  );
  await app.startTrip();
  await app.finishTrip();

  await app.startTrip(nextTrip.id);

  expect(nextTrip.getStepTypes()).toEqual(['en_route']);
});

describe('after a refused refresh', () => {
  async function createExpiredSession() {
    const app = await createRunningTrip();
    app.server.on(
      app.serverTrip.stepRoute,
      createRefusalHandler(401, 'invalid_token'),
    );
    app.server.on(
      'POST /auth/refresh',
      createRefusalHandler(401, 'invalid_token'),
    );
    await app.setOnline(false);
    await app.finishTrip();
    await app.setOnline(true);
    app.serverTrip.installHandlers();
    return app;
  }

  test('the queue is uploaded at the next sign-in', async () => {
    const app = await createExpiredSession();
    expect(app.services.stores.session.getState().status).toBe('signedOut');

    await app.signIn();

    expect(app.serverTrip.getStepTypes()).toEqual(ALL_STEP_TYPES);
  });

  test('another provider neither sees nor uploads the queue', async () => {
    const app = await createExpiredSession();
    app.server.on('GET /me', () => buildProfile({ id: 'provider-2' }));

    await app.signIn();
    await advanceSeconds(60);

    expect(app.getLocalTrip()).toBeUndefined();
    expect(app.serverTrip.getStepTypes()).toEqual(['en_route']);
  });
});
