import type { DeviceStore } from './deviceStore';

/** The `Date` constructor keeps the real time after `installWallClock`. */
export function getRealTimeMs(): number {
  return new Date().getTime();
}

/** Makes `Date.now` follow the simulated phone's clock, because react-query stamps its data with it. */
export function installWallClock(device: DeviceStore): void {
  Date.now = () => getRealTimeMs() + device.getState().clockOffsetMs;
}
