import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocalNotification } from '../../src/platform/adapters';
import type {
  LocationPermission,
  TrackingNotice,
} from '../../src/platform/location';
import type { Coordinate } from '../../src/types/geo';

/** What a real phone keeps when the app restarts. */
interface DeviceSettings {
  isOnline: boolean;
  areNotificationsAllowed: boolean;
  locationPermission: LocationPermission;
  isLocationServiceEnabled: boolean;
  locationAccuracyM: number;
  position: Coordinate;
  textScale: number;
}

/** A request from the app to open another app. */
export interface Launch {
  target: 'settings' | 'dialer' | 'directions';
  detail: string;
}

export interface DeviceState extends DeviceSettings {
  clockOffsetMs: number;
  headingDeg: number | null;
  isInForeground: boolean;
  isScreenKeptAwake: boolean;
  isWatchingLocation: boolean;
  /** The foreground service's notification, or null while it is stopped. */
  trackingNotice: TrackingNotice | null;
  permissionPrompt: 'foreground' | 'background' | null;
  notifications: LocalNotification[];
  launches: Launch[];
}

const CENTRAL_PHOENIX = { lat: 33.4806, lng: -112.1 };

const INITIAL_STATE: DeviceState = {
  isOnline: true,
  areNotificationsAllowed: true,
  locationPermission: 'always',
  isLocationServiceEnabled: true,
  locationAccuracyM: 8,
  position: CENTRAL_PHOENIX,
  textScale: 1,
  clockOffsetMs: 0,
  headingDeg: null,
  isInForeground: true,
  isScreenKeptAwake: false,
  isWatchingLocation: false,
  trackingNotice: null,
  permissionPrompt: null,
  notifications: [],
  launches: [],
};

function selectSettings(state: DeviceState): DeviceSettings {
  return {
    isOnline: state.isOnline,
    areNotificationsAllowed: state.areNotificationsAllowed,
    locationPermission: state.locationPermission,
    isLocationServiceEnabled: state.isLocationServiceEnabled,
    locationAccuracyM: state.locationAccuracyM,
    position: state.position,
    textScale: state.textScale,
  };
}

/** The simulated phone. Stand-ins read it; the panel and tests change it. */
export function createDeviceStore() {
  return createStore<DeviceState>()(
    persist(() => INITIAL_STATE, {
      name: 'preview.device',
      partialize: selectSettings,
    }),
  );
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;

/** Calls `listener` with the new value each time `key` changes. */
export function subscribeToKey<Key extends keyof DeviceState>(
  device: DeviceStore,
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): () => void {
  return device.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      listener(state[key]);
    }
  });
}
