import AsyncStorage from '@react-native-async-storage/async-storage';
import { uuid as nativeUuid } from 'expo-modules-core';
import { Platform } from 'react-native';
import { parse as parseUuid, v4 as createUuidV4 } from 'uuid';

import { TenderwayDevice } from '../../../modules/tenderway-device';
import type { Adapters } from '../adapters';
import { SchematicMap } from '../routeMap/SchematicMap';
import { createAndroidLocationAccess } from './androidLocationAccess';
import { createAndroidTrackingService } from './androidTrackingService';
import { GoogleRouteMap } from './GoogleRouteMap';
import { iosLocationAccess } from './iosLocationAccess';
import { createKeepAwake } from './keepAwake';
import { launcher } from './launcher';
import { lifecycle } from './lifecycle';
import { localNotifications } from './localNotifications';
import { getCurrentFix, watchFixes } from './locationFixes';
import { createNetwork } from './network';
import { tokenStorage } from './tokenStorage';

// iOS needs no service: the `location` background mode keeps the app running
// while it watches fixes.
const iosTrackingService = {
  async startBackgroundService() {},
  async stopBackgroundService() {},
};

export function createNativeAdapters(): Omit<Adapters, 'createPushGateway'> {
  const isAndroid = Platform.OS === 'android';
  const apiUrl = TenderwayDevice.apiUrl.replace(/\/+$/, '');
  return {
    apiUrl,
    devicePlatform: isAndroid ? 'android' : 'ios',
    deviceLocale: TenderwayDevice.deviceLocale,
    clock: {
      getWallTimeMs: () => Date.now(),
      getMonotonicTimeMs: () => TenderwayDevice.getElapsedTimeMs(),
    },
    // Hermes has no `crypto`, so the random bytes come from the native side.
    createUuid: () => createUuidV4({ random: parseUuid(nativeUuid.v4()) }),
    storage: AsyncStorage,
    tokenStorage,
    network: createNetwork(apiUrl),
    lifecycle,
    location: {
      ...(isAndroid ? createAndroidLocationAccess() : iosLocationAccess),
      ...(isAndroid ? createAndroidTrackingService() : iosTrackingService),
      watchFixes,
      getCurrentFix,
    },
    keepAwake: createKeepAwake(),
    localNotifications,
    launcher,
    // Google's map view crashes the app if it is mounted without a key.
    RouteMap: TenderwayDevice.hasMapsKey ? GoogleRouteMap : SchematicMap,
  };
}
