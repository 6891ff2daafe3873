import {
  getTrackingStatus,
  selectPendingCount,
} from '../../src/stores/tripStore';
import { FakeTrip } from './fakeTrip';
import { createTestServices } from './testServices';
import { advanceSeconds, flushPromises } from './timers';

export const ALL_STEP_TYPES = [
  'en_route',
  'at_pickup',
  'on_board',
  'at_destination',
];

/** A signed-in app with one awarded assignment. It needs Jest's fake timers. */
export async function createTripScenario() {
  const app = await createTestServices();
  const serverTrip = new FakeTrip(app.server);
  const getState = () => app.services.stores.trip.getState();

  return Object.assign(app, {
    serverTrip,
    getLocalTrip: () => getState().trips[serverTrip.id],
    getPendingCount: () => selectPendingCount(getState()),
    getTrackingStatus: () =>
      getTrackingStatus(
        getState(),
        app.services.stores.connection.getState().isOnline,
      ),

    async startTrip(appointmentId = serverTrip.id) {
      const result = await app.services.trips.startTrip(appointmentId);
      await flushPromises();
      return result;
    },

    async finishTrip(appointmentId = serverTrip.id) {
      for (const type of ['at_pickup', 'on_board', 'at_destination'] as const) {
        await app.services.trips.recordStep(appointmentId, type);
      }
      await flushPromises();
    },

    /** Delivers one fix a second. */
    drive: (secondCount: number, speedKmh = 50) =>
      advanceSeconds(secondCount, () =>
        app.adapters.location.move(speedKmh / 3.6),
      ),
  });
}

export async function createRunningTrip() {
  const scenario = await createTripScenario();
  await scenario.startTrip();
  return scenario;
}
