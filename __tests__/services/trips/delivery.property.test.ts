import fc from 'fast-check';

import { selectPendingCount } from '../../../src/stores/tripStore';
import { HOUR_MS } from '../../../src/utils/time';
import { FaultyTrip, REQUEST_FAULTS } from '../../support/faultyTrip';
import { advanceSeconds, flushPromises } from '../../support/timers';
import { ALL_STEP_TYPES } from '../../support/tripScenario';

jest.useFakeTimers();

const SEED = 20_270_111;
const TRIP_COUNT = 300;
const TEST_TIMEOUT_MS = 300_000;

const NEXT_STEP = {
  en_route: 'at_pickup',
  at_pickup: 'on_board',
  on_board: 'at_destination',
} as const;

const actionArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('drive'),
      secondCount: fc.integer({ min: 1, max: 70 }),
      speedKmh: fc.integer({ min: 0, max: 130 }),
    }),
  },
  fc.record({ kind: fc.constant('tapNextStep') }),
  fc.record({ kind: fc.constant('setReachable'), isReachable: fc.boolean() }),
  fc.record({
    kind: fc.constant('setClock'),
    errorMs: fc.integer({ min: -HOUR_MS, max: HOUR_MS }),
  }),
  fc.record({ kind: fc.constant('restart') }),
  fc.record({ kind: fc.constant('crashLater'), writeCount: fc.nat(12) }),
);

type Action =
  typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Taps without awaiting, because the call never returns if the process crashes in it. */
async function tapNextStep({ process, serverTrip }: FaultyTrip): Promise<void> {
  const { trips, stores } = process.services;
  const status = stores.trip.getState().trips[serverTrip.id]?.status;
  if (
    status === 'en_route' ||
    status === 'at_pickup' ||
    status === 'on_board'
  ) {
    void trips.recordStep(serverTrip.id, NEXT_STEP[status]);
  } else {
    void trips.startTrip(serverTrip.id);
  }
  await flushPromises();
}

async function runAction(trip: FaultyTrip, action: Action): Promise<void> {
  if (action.kind === 'drive') {
    await advanceSeconds(action.secondCount, () =>
      trip.adapters.location.move(action.speedKmh / 3.6),
    );
  } else if (action.kind === 'tapNextStep') {
    await tapNextStep(trip);
  } else if (action.kind === 'setReachable') {
    trip.server.isReachable = action.isReachable;
  } else if (action.kind === 'setClock') {
    trip.adapters.clock.wallErrorMs = action.errorMs;
  } else if (action.kind === 'crashLater') {
    trip.process.storage.state.remainingWriteCount = action.writeCount;
  }
  if (action.kind === 'restart' || trip.process.storage.state.hasCrashed) {
    await trip.restart();
  }
}

test(
  'every recorded step and point arrives in order, whatever fails',
  async () => {
    const property = fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
      fc.array(fc.constantFrom(...REQUEST_FAULTS), {
        maxLength: 80,
        size: 'max',
      }),
      async (actions, faults) => {
        const trip = new FaultyTrip([...faults]);
        await trip.process.services.session.signIn(
          'dana@example.com',
          'password',
        );
        await tapNextStep(trip);

        for (const action of actions) {
          await runAction(trip, action);
        }
        trip.stopFaults();
        for (
          let tapCount = 0;
          tapCount < ALL_STEP_TYPES.length;
          tapCount += 1
        ) {
          await tapNextStep(trip);
        }
        await advanceSeconds(60);

        const { stores, dispose } = trip.process.services;
        expect(trip.serverTrip.getStepTypes()).toEqual(ALL_STEP_TYPES);
        expect(trip.serverTrip.entries).toEqual([
          ...trip.recordedEntries.values(),
        ]);
        expect(selectPendingCount(stores.trip.getState())).toBe(0);
        await dispose();
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: TRIP_COUNT });
  },
  TEST_TIMEOUT_MS,
);
