import { FakeTrip } from '../../support/fakeTrip';
import { getTimeIn } from '../../support/fixtures';
import { advanceSeconds, flushPromises } from '../../support/timers';
import { DAY_MS } from '../../../src/utils/time';
import {
  ALL_STEP_TYPES,
  createRunningTrip,
  createTripScenario,
} from '../../support/tripScenario';

jest.useFakeTimers();

test.each([
  ['undetermined', { permission: 'undetermined' }],
  ['denied', { permission: 'denied' }],
  ['approximate', { permission: 'approximate' }],
  ['serviceDisabled', { isServiceEnabled: false }],
])('a trip does not start while location is %s', async (problem, change) => {
  const app = await createTripScenario();
  Object.assign(app.adapters.location.access, change);

  expect(await app.startTrip()).toBe(problem);
  expect(app.serverTrip.steps).toEqual([]);
});

test('one trip runs at a time', async () => {
  const app = await createTripScenario();

  const results = await Promise.all([
    app.startTrip(),
    app.startTrip('appointment-2'),
  ]);

  expect(results).toEqual(['started', 'anotherTripRunning']);
});

test('a double tap records one step', async () => {
  const { services, server, serverTrip } = await createRunningTrip();

  await Promise.all(
    [1, 2].map(() => services.trips.recordStep(serverTrip.id, 'at_pickup')),
  );
  await flushPromises();

  expect(server.getRequests(serverTrip.stepRoute)).toHaveLength(2);
});

test('a step carries the current position', async () => {
  const { services, adapters, serverTrip, drive } = await createRunningTrip();
  await drive(2);

  await services.trips.recordStep(serverTrip.id, 'at_pickup');
  await flushPromises();

  expect(serverTrip.steps[1]?.lat).toBe(adapters.location.fix.lat);
});

test('a step that cannot be stored rejects and is not shown', async () => {
  const app = await createRunningTrip();
  app.adapters.storage.isFull = true;

  await expect(
    app.services.trips.recordStep(app.serverTrip.id, 'at_pickup'),
  ).rejects.toThrow();

  expect(app.getLocalTrip()?.status).toBe('en_route');
});

test('a finished trip learns its invoice', async () => {
  const app = await createRunningTrip();

  await app.finishTrip();

  expect(app.getLocalTrip()).toMatchObject({
    status: 'completed',
    invoiceId: 'invoice-1',
  });
});

test('a whole trip runs offline and the next one starts', async () => {
  const app = await createTripScenario();
  const nextTrip = new FakeTrip(app.server, 'appointment-2');
  await app.setOnline(false);

  await app.startTrip();
  await app.finishTrip();
  await app.startTrip(nextTrip.id);
  await app.setOnline(true);

  expect(app.serverTrip.getStepTypes()).toEqual(ALL_STEP_TYPES);
  expect(nextTrip.getStepTypes()).toEqual(['en_route']);
});

test('a cancellation message ends the trip', async () => {
  const app = await createRunningTrip();

  app.server.broadcast({
    type: 'appointment.cancelled',
    appointmentId: app.serverTrip.id,
  });
  await flushPromises();

  expect(app.getLocalTrip()?.status).toBe('cancelled');
  expect(app.adapters.location.isWatching).toBe(false);
});

test('a trip cancelled while offline drains its queue and ends as cancelled', async () => {
  const app = await createRunningTrip();
  await app.setOnline(false);
  app.serverTrip.status = 'cancelled';
  await app.finishTrip();

  await app.setOnline(true);

  expect(app.getLocalTrip()?.status).toBe('cancelled');
  expect(app.getPendingCount()).toBe(0);
});

test('a step that staff record reaches the phone', async () => {
  const app = await createRunningTrip();
  const appointmentId = app.serverTrip.id;

  app.serverTrip.storeStep({ type: 'at_pickup', at: getTimeIn(0) });
  app.server.broadcast({
    type: 'appointment.updated',
    appointmentId,
    isOfferClosed: false,
  });
  await flushPromises();

  expect(app.getLocalTrip()?.status).toBe('at_pickup');
});

test('a replacement phone resumes with the recorded steps', async () => {
  const app = await createTripScenario();
  app.serverTrip.storeStep({ type: 'en_route', at: getTimeIn(-60_000) });
  app.serverTrip.storeStep({ type: 'at_pickup', at: getTimeIn(-30_000) });

  await app.services.trips.resumeTrip(app.serverTrip.getAssignment());
  await advanceSeconds(5);

  expect(app.getLocalTrip()).toMatchObject({
    status: 'at_pickup',
    steps: app.serverTrip.steps,
  });
  expect(app.serverTrip.points).toHaveLength(1);
});

test.each([
  ['removed once uploaded', true, undefined],
  ['kept until uploaded', false, 'completed'],
])('a day-old ended trip is %s', async (_name, isOnline, expectedStatus) => {
  const app = await createRunningTrip();
  await app.setOnline(isOnline);
  await app.finishTrip();

  jest.setSystemTime(Date.now() + DAY_MS + 1_000);
  await app.restart();

  expect(app.getLocalTrip()?.status).toBe(expectedStatus);
});
