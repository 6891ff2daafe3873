import { createNativeAdapters } from '../../src/platform/native/createNativeAdapters';
import { GoogleRouteMap } from '../../src/platform/native/GoogleRouteMap';
import { SchematicMap } from '../../src/platform/routeMap/SchematicMap';

const mockNativeUuid = '3b241101-e2bb-4255-8caf-4136c566a962';
let mockBuildSettings: { apiUrl: string; hasMapsKey: boolean };

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-modules-core', () => ({ uuid: { v4: () => mockNativeUuid } }));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('../../modules/tenderway-device', () => ({
  get TenderwayDevice() {
    return mockBuildSettings;
  },
}));

beforeEach(() => {
  mockBuildSettings = { apiUrl: 'https://api.example.com/', hasMapsKey: true };
});

test('uses Google’s map when the build has a key', () => {
  expect(createNativeAdapters().RouteMap).toBe(GoogleRouteMap);
});

test('uses the schematic map when the build has no key', () => {
  mockBuildSettings.hasMapsKey = false;

  expect(createNativeAdapters().RouteMap).toBe(SchematicMap);
});

test('removes the trailing slash from the API address', () => {
  expect(createNativeAdapters().apiUrl).toBe('https://api.example.com');
});

test('takes the random bytes of a UUID from the native side', () => {
  expect(createNativeAdapters().createUuid()).toBe(mockNativeUuid);
});
