import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as createUuidV4 } from 'uuid';

import type { Adapters } from '../../src/platform/adapters';
import type { LiveMessageSource } from '../../src/platform/pushGateway';
import { createSocketPushGateway } from '../../src/services/notifications/socketPushGateway';
import type { DeviceStore } from '../device/deviceStore';
import { createFakePush } from './fakePush';
import { createLocalNotifications } from './localNotifications';
import { createLocation } from './location';
import { createNetwork } from './network';
import { StreetGridMap } from './StreetGridMap';
import {
  clock,
  createKeepAwake,
  createLauncher,
  createLifecycle,
} from './system';
import { tokenStorage } from './tokenStorage';

/** Returns the adapters, some with extra methods for the controls. */
export function createStandIns(device: DeviceStore, apiUrl: string) {
  const lifecycle = createLifecycle(device);
  const localNotifications = createLocalNotifications(device);
  const fakePush = createFakePush();

  const adapters = {
    apiUrl,
    devicePlatform: 'ios' as const,
    deviceLocale: navigator.language,
    clock,
    createUuid: () => createUuidV4(),
    storage: AsyncStorage,
    tokenStorage,
    network: createNetwork(device, apiUrl),
    lifecycle,
    location: createLocation(device),
    keepAwake: createKeepAwake(device),
    localNotifications,
    launcher: createLauncher(device),
    RouteMap: StreetGridMap,
    createPushGateway: (source: LiveMessageSource) =>
      createSocketPushGateway(fakePush.extendSource(source), {
        lifecycle,
        localNotifications,
      }),
  } satisfies Adapters;

  return { ...adapters, fakePush };
}

export type StandIns = ReturnType<typeof createStandIns>;
