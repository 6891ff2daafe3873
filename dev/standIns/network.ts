import type { NetworkState } from '../../src/platform/adapters';
import { subscribeToKey } from '../device/deviceStore';
import type { DeviceStore } from '../device/deviceStore';
import { sleep } from '../sleep';

const DRAIN_TIMEOUT_MS = 1000;

interface NetworkStandIn extends NetworkState {
  /** Runs `action` with no request of the app in flight. New requests wait. */
  runBetweenRequests(action: () => Promise<void>): Promise<void>;
}

/** Fails every XMLHttpRequest while offline, including those in flight. */
function interceptRequests(
  device: DeviceStore,
): NetworkStandIn['runBetweenRequests'] {
  const inFlightRequests = new Set<Promise<void>>();
  let heldSends: (() => void)[] | null = null;

  function trackRequest(request: XMLHttpRequest) {
    const unsubscribe = subscribeToKey(device, 'isOnline', () => {
      request.dispatchEvent(new ProgressEvent('error'));
      request.abort();
    });
    const completion = new Promise<void>(resolve => {
      request.addEventListener('loadend', () => {
        unsubscribe();
        inFlightRequests.delete(completion);
        resolve();
      });
    });
    inFlightRequests.add(completion);
  }

  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: Document | XMLHttpRequestBodyInit | null) {
      if (this.readyState !== this.OPENED) {
        return; // The request was aborted while it was held.
      }
      if (heldSends !== null) {
        heldSends.push(() => this.send(body));
      } else if (device.getState().isOnline) {
        trackRequest(this);
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };

  return async action => {
    const sends: (() => void)[] = [];
    heldSends = sends;
    try {
      await Promise.race([
        Promise.all(inFlightRequests),
        sleep(DRAIN_TIMEOUT_MS),
      ]);
      await action();
    } finally {
      heldSends = null;
      sends.forEach(send => send());
    }
  };
}

/** Closes every WebSocket to `apiUrl` while offline. Vite's own stays open. */
function interceptSockets(device: DeviceStore, apiUrl: string): void {
  const socketUrl = apiUrl.replace(/^http/, 'ws');
  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (!this.url.startsWith(socketUrl)) {
        return;
      }
      if (!device.getState().isOnline) {
        this.close();
        return;
      }
      const unsubscribe = subscribeToKey(device, 'isOnline', () =>
        this.close(),
      );
      this.addEventListener('close', unsubscribe);
    }
  };
}

/**
 * Reports the device's `isOnline` and cuts the app's two transports with it.
 * `fetch` stays connected: the app does not use it, and the controls need it.
 */
export function createNetwork(
  device: DeviceStore,
  apiUrl: string,
): NetworkStandIn {
  interceptSockets(device, apiUrl);
  return {
    runBetweenRequests: interceptRequests(device),
    subscribe(listener) {
      listener(device.getState().isOnline);
      return subscribeToKey(device, 'isOnline', listener);
    },
  };
}
