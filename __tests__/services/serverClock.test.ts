import { ServerClock } from '../../src/services/serverClock';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createTestServices } from '../support/testServices';

jest.useFakeTimers();

function createClock(wallErrorMs = 0) {
  const { clock: deviceClock, storage } = createFakeAdapters();
  deviceClock.wallErrorMs = wallErrorMs;
  const clock = new ServerClock(deviceClock, storage);

  async function restart(): Promise<ServerClock> {
    const restartedClock = new ServerClock(deviceClock, storage);
    await restartedClock.load();
    return restartedClock;
  }

  return { clock, deviceClock, restart };
}

test('a response corrects a phone that is an hour fast', async () => {
  const adapters = createFakeAdapters();
  adapters.clock.wallErrorMs = HOUR_MS;

  const { services } = await createTestServices({ adapters });

  expect(services.clock.getNowMs()).toBe(Date.now());
});

test("changing the phone's clock has no effect while the app runs", () => {
  const { clock, deviceClock } = createClock();

  deviceClock.wallErrorMs = -HOUR_MS;

  expect(clock.getNowMs()).toBe(Date.now());
});

test('a slow response does not move a correct clock', () => {
  const { clock } = createClock();
  const correctClock = clock.startMeasurement();
  const serverTimeMs = Date.now();

  jest.advanceTimersByTime(14_000);
  correctClock(serverTimeMs);

  expect(clock.getNowMs()).toBe(Date.now());
});

test('the correction lasts through a restart', async () => {
  const { clock, restart } = createClock(HOUR_MS);
  clock.startMeasurement()(Date.now());

  expect((await restart()).getNowMs()).toBe(Date.now());
});

test.each([-HOUR_MS, HOUR_MS])(
  'a clock changed by %d ms while the app is closed has no effect',
  async wallErrorMs => {
    const { clock, deviceClock, restart } = createClock();
    jest.advanceTimersByTime(2 * HOUR_MS);
    clock.createTimestamp();

    jest.advanceTimersByTime(MINUTE_MS);
    deviceClock.wallErrorMs = wallErrorMs;

    expect((await restart()).getNowMs()).toBe(Date.now());
  },
);

test('the correction lasts through a reboot', async () => {
  const { clock, deviceClock, restart } = createClock(HOUR_MS);
  clock.startMeasurement()(Date.now());

  jest.advanceTimersByTime(MINUTE_MS);
  deviceClock.reboot();

  expect((await restart()).getNowMs()).toBe(Date.now());
});

test('timestamps taken in the same millisecond differ', () => {
  const { clock } = createClock();

  const first = Date.parse(clock.createTimestamp());

  expect(Date.parse(clock.createTimestamp())).toBe(first + 1);
});

test('a correction does not move timestamps backwards', () => {
  const { clock } = createClock(MINUTE_MS);
  const first = Date.parse(clock.createTimestamp());

  clock.startMeasurement()(Date.now());

  expect(Date.parse(clock.createTimestamp())).toBeGreaterThan(first);
});

test('a clock set back before a restart does not move timestamps backwards', async () => {
  const { clock, deviceClock, restart } = createClock();
  const first = Date.parse(clock.createTimestamp());

  deviceClock.wallErrorMs = -HOUR_MS;

  expect(Date.parse((await restart()).createTimestamp())).toBeGreaterThan(
    first,
  );
});

test('a timestamp far in the future does not hold later ones there', () => {
  const { clock } = createClock(HOUR_MS);
  clock.createTimestamp();

  clock.startMeasurement()(Date.now());

  expect(Date.parse(clock.createTimestamp())).toBe(Date.now() + 1);
});
