import { createNetwork } from '../../src/platform/native/network';

let mockState: object;
let mockConfiguration: { reachabilityUrl: string };

jest.mock('@react-native-community/netinfo', () => ({
  configure: (configuration: typeof mockConfiguration) => {
    mockConfiguration = configuration;
  },
  addEventListener: (listener: (state: object) => void) => listener(mockState),
}));

const API_URL = 'https://api.example.com';

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (state, expected) => {
  mockState = state;
  const reports: boolean[] = [];

  createNetwork(API_URL).subscribe(isOnline => reports.push(isOnline));

  expect(reports).toEqual([expected]);
});

test('probes the API instead of the default host', () => {
  createNetwork(API_URL);

  expect(mockConfiguration.reachabilityUrl).toBe(`${API_URL}/health`);
});
