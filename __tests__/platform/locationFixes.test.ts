import { Platform } from 'react-native';
import type { GeoCoordinates } from 'react-native-geolocation-service';

import type { LocationFix } from '../../src/platform/location';
import {
  getCurrentFix,
  watchFixes,
} from '../../src/platform/native/locationFixes';

interface Watch {
  onPosition(position: {
    coords: Partial<GeoCoordinates>;
    timestamp: number;
  }): void;
  onError(): void;
  isCleared: boolean;
}

let mockWatches: Watch[];

jest.mock('react-native-geolocation-service', () => ({
  // As in the library, the first watch id is 0.
  watchPosition: (onPosition: Watch['onPosition'], onError: Watch['onError']) =>
    mockWatches.push({ onPosition, onError, isCleared: false }) - 1,
  clearWatch: (id: number) =>
    Object.assign(mockWatches[id] ?? {}, { isCleared: true }),
  getCurrentPosition: (_: unknown, onError: (error: object) => void) =>
    onError({ code: 3, message: 'Timed out' }),
}));

const MOVING = {
  latitude: 33.5,
  longitude: -112.1,
  accuracy: 6,
  heading: 90,
  speed: 12,
};

function convertPosition(changes: Partial<GeoCoordinates>) {
  const fixes: LocationFix[] = [];
  watchFixes(fix => fixes.push(fix), jest.fn());
  mockWatches[0]?.onPosition({
    coords: { ...MOVING, ...changes },
    timestamp: Date.now(),
  });
  return fixes[0];
}

function countFixes(positionAgesMs: number[]) {
  const onFix = jest.fn();
  watchFixes(onFix, jest.fn());
  for (const ageMs of positionAgesMs) {
    mockWatches[0]?.onPosition({
      coords: MOVING,
      timestamp: Date.now() - ageMs,
    });
  }
  return onFix.mock.calls.length;
}

function failWatch(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const unsubscribe = watchFixes(jest.fn(), jest.fn());
  mockWatches[0]?.onError();
  return unsubscribe;
}

function getWatchStates() {
  jest.runAllTimers();
  return mockWatches.map(({ isCleared }) => (isCleared ? 'cleared' : 'active'));
}

beforeEach(() => {
  jest.useFakeTimers();
  mockWatches = [];
});

test('converts a position to a fix', () => {
  expect(convertPosition({})).toEqual({
    lat: 33.5,
    lng: -112.1,
    accuracyM: 6,
    headingDeg: 90,
  });
});

test.each([
  ['parked on Android', { heading: 0, speed: 0 }],
  ['unknown on iOS', { heading: -1, speed: 3 }],
])('reports no heading when %s', (_, coords) => {
  expect(convertPosition(coords)?.headingDeg).toBeNull();
});

test('treats a negative accuracy as unusable', () => {
  expect(convertPosition({ accuracy: -1 })?.accuracyM).toBe(Infinity);
});

test('drops a stale first position', () => {
  expect(countFixes([60_000])).toBe(0);
});

test('keeps later positions when the wall clock is ahead', () => {
  expect(countFixes([60_000, 60_000, 60_000])).toBe(2);
});

test('restarts a failed watch once on Android', () => {
  failWatch('android');
  mockWatches[0]?.onError();

  expect(getWatchStates()).toEqual(['cleared', 'active']);
});

test('keeps a failed watch that recovers by itself', () => {
  failWatch('android');
  mockWatches[0]?.onPosition({ coords: MOVING, timestamp: Date.now() });

  expect(getWatchStates()).toEqual(['active']);
});

test('keeps a failed watch on iOS', () => {
  failWatch('ios');

  expect(getWatchStates()).toEqual(['active']);
});

test('does not restart a watch after unsubscribing', () => {
  const unsubscribe = failWatch('android');

  unsubscribe();

  expect(getWatchStates()).toEqual(['cleared']);
});

test('rejects a current fix with the error code', async () => {
  await expect(getCurrentFix()).rejects.toThrow('code 3');
});
