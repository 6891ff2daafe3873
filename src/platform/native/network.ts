import NetInfo from '@react-native-community/netinfo';

import type { NetworkState } from '../adapters';

export function createNetwork(apiUrl: string): NetworkState {
  // The default `reachabilityUrl` is a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
