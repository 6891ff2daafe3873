import { getDistanceM } from '../../src/utils/geo';
import { getRemainingFraction } from '../../src/utils/routeProgress';

const START = { lat: 0, lng: 0 };
const CORNER = { lat: 0, lng: 0.1 };
const END = { lat: 0.1, lng: 0.1 };
const ROUTE = [START, CORNER, END];

test('0.1 degrees on the equator measure 11.1 km', () => {
  expect(getDistanceM(START, CORNER)).toBeCloseTo(11_119, -1);
});

test.each([
  ['at the start', START, 1],
  ['between two vertices', { lat: 0, lng: 0.05 }, 0.75],
  ['at the end', END, 0],
  ['beside the route', { lat: 0.05, lng: 0.12 }, 0.35],
])('returns the remaining fraction %s', (_name, position, expected) => {
  expect(getRemainingFraction(ROUTE, position)).toBeCloseTo(expected);
});

test('a route without length has nothing remaining', () => {
  expect(getRemainingFraction([START, START], END)).toBe(0);
});
