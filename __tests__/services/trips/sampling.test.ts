import { advanceSeconds } from '../../support/timers';
import { createRunningTrip } from '../../support/tripScenario';

jest.useFakeTimers();

function getLongestGapMs(timesMs: number[]): number {
  return Math.max(
    ...timesMs.map((timeMs, index) => timeMs - (timesMs[index - 1] ?? timeMs)),
  );
}

test('the first fix is recorded', async () => {
  const app = await createRunningTrip();

  await advanceSeconds(5);

  expect(app.serverTrip.points).toHaveLength(1);
});

test.each([4, 10, 18, 30, 50, 72, 89, 91, 110, 130])(
  '200 m at %d km/h gives at least 4 points',
  async speedKmh => {
    const app = await createRunningTrip();
    await app.drive(7, speedKmh);
    await app.services.trips.uploadQueuedData();
    const earlierCount = app.serverTrip.points.length;

    await app.drive(Math.ceil(200 / (speedKmh / 3.6)), speedKmh);
    await app.services.trips.uploadQueuedData();

    expect(app.serverTrip.points.length - earlierCount).toBeGreaterThanOrEqual(
      4,
    );
  },
);

test('a slow phone records a point every 10 seconds', async () => {
  const app = await createRunningTrip();

  await app.drive(65, 4);

  const timesMs = app.serverTrip.points.map(point =>
    Date.parse(point.recordedAt),
  );
  expect(timesMs).toHaveLength(7);
  expect(getLongestGapMs(timesMs)).toBe(10_000);
});

test('25 minutes parked with a silent watch delivers a point at least every 15 seconds', async () => {
  const app = await createRunningTrip();

  await advanceSeconds(25 * 60);

  expect(
    getLongestGapMs([...app.serverTrip.pointArrivalTimesMs, Date.now()]),
  ).toBeLessThanOrEqual(15_000);
});

test.each([
  [100, 1],
  [101, 0],
])(
  'a fix accurate to %d m gives %d point',
  async (accuracyM, expectedCount) => {
    const app = await createRunningTrip();
    app.adapters.location.fix.accuracyM = accuracyM;

    await app.drive(15, 0);

    expect(app.serverTrip.points.slice(1)).toHaveLength(expectedCount);
  },
);

test.each([
  ['online', true],
  ['offline', false],
])(
  'the storage cost per fix stays flat over a 4-hour trip %s',
  async (_name, isOnline) => {
    const app = await createRunningTrip();
    const driveOneHour = () =>
      app.adapters.storage.measureCost(() => app.drive(3_600));
    await app.setOnline(isOnline);

    const firstHour = await driveOneHour();
    await app.drive(2 * 3_600);
    const lastHour = await driveOneHour();

    expect(lastHour.operationCount / firstHour.operationCount).toBeCloseTo(
      1,
      1,
    );
    expect(lastHour.writtenByteCount / firstHour.writtenByteCount).toBeCloseTo(
      1,
      1,
    );
  },
);
