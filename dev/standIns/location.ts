import type {
  LocationAccess,
  LocationAdapter,
  LocationFix,
} from '../../src/platform/location';
import { subscribeToKey } from '../device/deviceStore';
import type { DeviceState, DeviceStore } from '../device/deviceStore';

const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 3000;

interface LocationStandIn extends LocationAdapter {
  /** Delivers the device's position to every watcher now. */
  emitFix(): void;
}

function hasAccess(state: DeviceState): boolean {
  return (
    state.isLocationServiceEnabled &&
    state.locationPermission !== 'undetermined' &&
    state.locationPermission !== 'denied'
  );
}

function isSuspended(state: DeviceState): boolean {
  return !state.isInForeground && state.locationPermission !== 'always';
}

function getFix(state: DeviceState): LocationFix {
  return {
    ...state.position,
    headingDeg: state.headingDeg,
    accuracyM:
      state.locationPermission === 'approximate'
        ? APPROXIMATE_ACCURACY_M
        : state.locationAccuracyM,
  };
}

export function createLocation(device: DeviceStore): LocationStandIn {
  const watchers = new Set<() => void>();

  async function getAccess(): Promise<LocationAccess> {
    const state = device.getState();
    return {
      permission: state.locationPermission,
      isServiceEnabled: state.isLocationServiceEnabled,
    };
  }

  /** Resolves when the system UI has stored the answer and closed the prompt. */
  function showPrompt(prompt: DeviceState['permissionPrompt']): Promise<void> {
    device.setState({ permissionPrompt: prompt });
    return new Promise(resolve => {
      const unsubscribe = subscribeToKey(device, 'permissionPrompt', () => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    getAccess,
    async requestAccess() {
      if (device.getState().locationPermission === 'undetermined') {
        await showPrompt('foreground');
      }
      return getAccess();
    },
    async requestBackgroundAccess() {
      if (device.getState().locationPermission === 'whileUsing') {
        await showPrompt('background');
      }
      return getAccess();
    },
    watchFixes(onFix, onError) {
      const deliverFix = () => {
        const state = device.getState();
        if (!hasAccess(state)) {
          onError();
        } else if (!isSuspended(state)) {
          onFix(getFix(state));
        }
      };
      const timer = setInterval(deliverFix, FIX_INTERVAL_MS);
      watchers.add(deliverFix);
      device.setState({ isWatchingLocation: true });
      return () => {
        clearInterval(timer);
        watchers.delete(deliverFix);
        device.setState({ isWatchingLocation: watchers.size > 0 });
      };
    },
    async getCurrentFix() {
      const state = device.getState();
      if (!hasAccess(state) || isSuspended(state)) {
        throw new Error(
          `no fix is available with permission ${state.locationPermission}`,
        );
      }
      return getFix(state);
    },
    async startBackgroundService(trackingNotice) {
      device.setState({ trackingNotice });
    },
    async stopBackgroundService() {
      device.setState({ trackingNotice: null });
    },
    emitFix: () => watchers.forEach(deliverFix => deliverFix()),
  };
}
