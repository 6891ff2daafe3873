import { createRefusalHandler } from '../../support/fakeServer';
import { FakeTrip } from '../../support/fakeTrip';
import { advanceSeconds } from '../../support/timers';
import {
  ALL_STEP_TYPES,
  createRunningTrip,
  createTripScenario,
} from '../../support/tripScenario';

jest.useFakeTimers();

describe('a refused step', () => {
  async function createRefusedTrip() {
    const app = await createTripScenario();
    app.server.on(
      app.serverTrip.stepRoute,
      createRefusalHandler(409, 'trip_start_too_early'),
    );
    await app.startTrip();
    return app;
  }

  test('is shown, also after an offline restart', async () => {
    const app = await createRefusedTrip();
    await app.setOnline(false);

    await app.restart();

    expect(app.getLocalTrip()?.refusal).toEqual({
      code: 'trip_start_too_early',
      stepType: 'en_route',
    });
  });

  test('is not reported as "Tracking on"', async () => {
    const app = await createRefusedTrip();

    expect(app.getTrackingStatus()).toBe('offline');
  });

  test('is not repeated on a timer', async () => {
    const app = await createRefusedTrip();

    await app.drive(120);

    expect(app.server.getRequests(app.serverTrip.stepRoute)).toHaveLength(1);
  });

  test('is kept with the entries behind it until a retry succeeds', async () => {
    const app = await createRefusedTrip();
    await app.finishTrip();
    app.serverTrip.installHandlers();

    await app.services.trips.retryUpload(app.serverTrip.id);

    expect(app.serverTrip.getStepTypes()).toEqual(ALL_STEP_TYPES);
    expect(app.getLocalTrip()?.refusal).toBeNull();
  });

  test('does not block another trip', async () => {
    const app = await createRefusedTrip();
    const nextTrip = new FakeTrip(app.server, 'appointment-2');
    await app.finishTrip();

    await app.startTrip(nextTrip.id);
    await app.finishTrip(nextTrip.id);

    expect(nextTrip.getStepTypes()).toEqual(ALL_STEP_TYPES);
  });

  test('can be discarded with its trip', async () => {
    const app = await createRefusedTrip();

    await app.services.trips.discardTrip(app.serverTrip.id);
    await app.restart();

    expect(app.getLocalTrip()).toBeUndefined();
  });
});

describe('refused points', () => {
  async function createTripWithRefusedPoint() {
    const app = await createRunningTrip();
    app.server.on(
      app.serverTrip.pointRoute,
      createRefusalHandler(422, 'invalid_request'),
    );
    await advanceSeconds(15);
    return app;
  }

  test('are shown and counted as waiting', async () => {
    const app = await createTripWithRefusedPoint();

    expect(app.getLocalTrip()?.refusal).toEqual({
      code: 'invalid_request',
      stepType: null,
    });
    expect(app.getPendingCount()).toBe(1);
  });

  test('do not block the steps behind them', async () => {
    const app = await createTripWithRefusedPoint();

    await app.finishTrip();

    expect(app.serverTrip.status).toBe('completed');
  });

  test('are kept through a restart until a retry succeeds', async () => {
    const app = await createTripWithRefusedPoint();
    await app.finishTrip();
    await app.restart();
    app.serverTrip.installHandlers();

    await app.services.trips.retryUpload(app.serverTrip.id);

    expect(app.serverTrip.points).toHaveLength(2);
    expect(app.getPendingCount()).toBe(0);
  });
});
