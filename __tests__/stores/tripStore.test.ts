import {
  createTripStore,
  getTrackingStatus,
  type TripState,
} from '../../src/stores/tripStore';

test.each<[TripState['signal'], boolean, string]>([
  ['good', true, 'on'],
  ['weak', true, 'weakSignal'],
  ['good', false, 'offline'],
  ['weak', false, 'offline'],
  ['paused', false, 'paused'],
])('signal %s with isOnline %s reads as %s', (signal, isOnline, expected) => {
  const state = { ...createTripStore().getState(), signal };

  expect(getTrackingStatus(state, isOnline)).toBe(expected);
});
