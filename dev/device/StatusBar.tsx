import { Icon } from '../Icon';
import type { DeviceState } from './deviceStore';
import { formatClockFace, useDeviceTime } from './useDeviceTime';

export function StatusBar({ state }: { state: DeviceState }) {
  const time = useDeviceTime(state.clockOffsetMs);
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span>
          {formatClockFace(time)}
          {state.isWatchingLocation && <Icon name="near-me" />}
        </span>
        <span>
          {state.isOnline && <Icon name="signal" />}
          <Icon name={state.isOnline ? 'wifi' : 'airplane'} />
          <Icon name="battery" />
        </span>
      </div>
      <div className="home-bar" />
    </div>
  );
}
