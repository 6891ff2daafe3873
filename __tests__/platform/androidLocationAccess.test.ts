import { PermissionsAndroid, Platform } from 'react-native';

import { createAndroidLocationAccess } from '../../src/platform/native/androidLocationAccess';

jest.mock('../../modules/tenderway-device', () => ({
  TenderwayDevice: { isLocationServiceEnabled: async () => true },
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';

/** Simulates a phone whose user grants the requested permissions that are in `accepted`. */
function arrangePhone(
  granted: string[],
  accepted: string[] = [],
  apiLevel = 35,
) {
  const permissions = new Set(granted);
  const grant = (name: string) =>
    accepted.includes(name) && permissions.add(name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  Object.assign(PermissionsAndroid, {
    check: async (name: string) => permissions.has(name),
    request: async (name: string) => grant(name),
    requestMultiple: async (names: string[]) => names.forEach(grant),
  });
  return createAndroidLocationAccess();
}

test.each([
  [[], 'undetermined'],
  [[COARSE], 'approximate'],
  [[COARSE, BACKGROUND], 'approximate'],
  [[COARSE, FINE], 'whileUsing'],
  [[COARSE, FINE, BACKGROUND], 'always'],
])('reports %j as %s', async (granted, permission) => {
  const location = arrangePhone(granted);

  expect(await location.getAccess()).toEqual({
    permission,
    isServiceEnabled: true,
  });
});

test('reports precise location as always on Android 9', async () => {
  const location = arrangePhone([COARSE, FINE], [], 28);

  expect((await location.getAccess()).permission).toBe('always');
});

test('reports denied after the user refuses the prompt', async () => {
  const location = arrangePhone([]);

  expect((await location.requestAccess()).permission).toBe('denied');
});

test('leaves the background permission out of the first prompt', async () => {
  const location = arrangePhone([], [COARSE, FINE, BACKGROUND]);

  expect((await location.requestAccess()).permission).toBe('whileUsing');
});

test('upgrades whileUsing to always with the background prompt', async () => {
  const location = arrangePhone([COARSE, FINE], [BACKGROUND]);

  expect((await location.requestBackgroundAccess()).permission).toBe('always');
});
