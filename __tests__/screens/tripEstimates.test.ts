import {
  estimateRide,
  getWaitingFeeCents,
} from '../../src/screens/liveTrip/tripEstimates';
import { MINUTE_MS } from '../../src/utils/time';
import { RULES } from '../support/fixtures';

test.each([
  [15 * MINUTE_MS, 0],
  [16 * MINUTE_MS - 1, 0],
  [16 * MINUTE_MS, 50],
  [25 * MINUTE_MS, 500],
])('waiting %i ms shows a fee of %i cents', (waitedMs, expectedCents) => {
  expect(getWaitingFeeCents(waitedMs, RULES)).toBe(expectedCents);
});

test('halfway along the route, half the duration remains', () => {
  const route = [
    { lat: 0, lng: 0 },
    { lat: 0.1, lng: 0 },
  ];
  const appointment = { estDistanceKm: 12, estDurationMin: 24 };

  const estimate = estimateRide({ lat: 0.05, lng: 0 }, route, appointment);

  expect(estimate.durationMin).toBe(12);
});
