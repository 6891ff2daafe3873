import { iosLocationAccess } from '../../src/platform/native/iosLocationAccess';
import { simulateAppState } from './appState';

let mockPermission: string;

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: async () => 'granted',
}));
jest.mock('../../modules/tenderway-device', () => ({
  TenderwayDevice: {
    getLocationPermission: async () => mockPermission,
    isLocationServiceEnabled: async () => true,
    showAlwaysLocationPrompt: async () => {},
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockPermission = 'whileUsing';
});

test('reports approximate location although the library says granted', async () => {
  mockPermission = 'approximate';

  expect((await iosLocationAccess.requestAccess()).permission).toBe(
    'approximate',
  );
});

test('waits for a slow answer to the always prompt', async () => {
  const setAppState = simulateAppState();
  const request = iosLocationAccess.requestBackgroundAccess();
  setAppState('inactive');
  await jest.advanceTimersByTimeAsync(30_000);

  mockPermission = 'always';
  setAppState('active');

  expect((await request).permission).toBe('always');
});

test('resolves when iOS does not show the always prompt again', async () => {
  simulateAppState();
  const request = iosLocationAccess.requestBackgroundAccess();

  await jest.advanceTimersByTimeAsync(2000);

  expect((await request).permission).toBe('whileUsing');
});
