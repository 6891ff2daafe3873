import type {
  AppLifecycle,
  DeviceClock,
  KeepAwake,
  Launcher,
} from '../../src/platform/adapters';
import { subscribeToKey } from '../device/deviceStore';
import type { DeviceStore, Launch } from '../device/deviceStore';

/** `installWallClock` adds the simulated phone's offset to `Date.now`. */
export const clock: DeviceClock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => Date.now(),
};

export function createLifecycle(device: DeviceStore): AppLifecycle {
  return {
    isInForeground: () => device.getState().isInForeground,
    subscribe: listener => subscribeToKey(device, 'isInForeground', listener),
  };
}

export function createKeepAwake(device: DeviceStore): KeepAwake {
  return {
    async activate() {
      device.setState({ isScreenKeptAwake: true });
    },
    async deactivate() {
      device.setState({ isScreenKeptAwake: false });
    },
  };
}

export function createLauncher(device: DeviceStore): Launcher {
  async function recordLaunch(target: Launch['target'], detail: string) {
    device.setState(state => ({
      launches: [...state.launches, { target, detail }],
    }));
  }
  return {
    openAppSettings: () => recordLaunch('settings', 'Tenderway'),
    openLocationSettings: () => recordLaunch('settings', 'Location'),
    openDialer: phoneNumber => recordLaunch('dialer', phoneNumber),
    openDirections: ({ lat, lng }) =>
      recordLaunch('directions', `${lat},${lng}`),
  };
}
