import type {
  AppLifecycle,
  DeviceClock,
  KeepAwake,
  Launcher,
} from '../../src/platform/adapters';
import { subscribeToKey } from '../device/deviceStore';
import type { DeviceStore, Launch } from '../device/deviceStore';

export function createClock(device: DeviceStore): DeviceClock {
  return {
    getWallTimeMs: () => Date.now() + device.getState().clockOffsetMs,
    getMonotonicTimeMs: () => Date.now() + device.getState().clockOffsetMs,
  };
}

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
    openSettings: () => recordLaunch('settings', 'Tenderway'),
    openDialer: phoneNumber => recordLaunch('dialer', phoneNumber),
    openDirections: ({ lat, lng }) =>
      recordLaunch('directions', `${lat},${lng}`),
  };
}
