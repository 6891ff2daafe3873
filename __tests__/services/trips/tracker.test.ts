import { createFailureHandler } from '../../support/fakeServer';
import { advanceSeconds } from '../../support/timers';
import {
  createRunningTrip,
  createTripScenario,
} from '../../support/tripScenario';

jest.useFakeTimers();

describe('lifetime', () => {
  test('location is not read before the trip starts', async () => {
    const { adapters } = await createTripScenario();

    expect(adapters.location.isWatching).toBe(false);
  });

  test('a running trip holds the watch, the background service and the screen', async () => {
    const { adapters } = await createRunningTrip();

    expect(adapters.location.isWatching).toBe(true);
    expect(adapters.location.serviceNotice?.title).toBeTruthy();
    expect(adapters.keepAwake.isActive).toBe(true);
  });

  test('the last step releases all three', async () => {
    const { adapters, finishTrip } = await createRunningTrip();

    await finishTrip();

    expect(adapters.location.isWatching).toBe(false);
    expect(adapters.location.serviceNotice).toBeNull();
    expect(adapters.keepAwake.isActive).toBe(false);
  });

  test('signing out stops tracking', async () => {
    const { adapters, services } = await createRunningTrip();

    await services.session.signOut();

    expect(adapters.location.isWatching).toBe(false);
  });

  test('tracking resumes after an offline restart', async () => {
    const app = await createRunningTrip();
    await app.setOnline(false);

    await app.restart();

    expect(app.adapters.location.isWatching).toBe(true);
  });
});

describe('background', () => {
  test('with "always", points keep arriving', async () => {
    const app = await createRunningTrip();

    app.adapters.lifecycle.set(false);
    await app.drive(65, 4);

    expect(app.serverTrip.points).toHaveLength(7);
  });

  test('with "while using", tracking pauses and then resumes', async () => {
    const app = await createTripScenario();
    app.adapters.location.access.permission = 'whileUsing';
    await app.startTrip();

    app.adapters.lifecycle.set(false);
    await app.drive(60);
    const statusInBackground = app.getTrackingStatus();
    app.adapters.lifecycle.set(true);
    await advanceSeconds(5);

    expect([statusInBackground, app.getTrackingStatus()]).toEqual([
      'paused',
      'on',
    ]);
    expect(app.serverTrip.points).toHaveLength(2);
  });
});

describe('status', () => {
  test('is on while accurate fixes arrive', async () => {
    const app = await createRunningTrip();

    await app.drive(60);

    expect(app.getTrackingStatus()).toBe('on');
  });

  test('is weak signal after 30 seconds of inaccurate fixes', async () => {
    const app = await createRunningTrip();
    app.adapters.location.fix.accuracyM = 400;

    await app.drive(30);

    expect(app.getTrackingStatus()).toBe('weakSignal');
  });

  test.each([
    ['permission is revoked', { permission: 'denied' }],
    ['precise location is switched off', { permission: 'approximate' }],
    ['location is switched off', { isServiceEnabled: false }],
  ])('is paused when %s mid-trip', async (_name, change) => {
    const app = await createRunningTrip();

    Object.assign(app.adapters.location.access, change);
    await advanceSeconds(3);

    expect(app.getTrackingStatus()).toBe('paused');
  });

  test('is on again when permission returns', async () => {
    const app = await createRunningTrip();
    app.adapters.location.access.permission = 'denied';
    await advanceSeconds(3);

    app.adapters.location.access.permission = 'always';
    await advanceSeconds(3);

    expect(app.getTrackingStatus()).toBe('on');
  });

  test('is offline when uploads fail although the phone reports a connection', async () => {
    const app = await createRunningTrip();
    app.server.on(app.serverTrip.pointRoute, createFailureHandler('timeout'));

    await advanceSeconds(15);

    expect(app.getTrackingStatus()).toBe('offline');
  });
});
