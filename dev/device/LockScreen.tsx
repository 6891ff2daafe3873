import { Icon } from '../Icon';
import type { DeviceState } from './deviceStore';
import { formatClockFace, useDeviceTime } from './useDeviceTime';

interface LockScreenProps {
  state: DeviceState;
  onOpenApp(): void;
  onOpenNotification(notificationId: string): void;
}

interface NotificationCardProps {
  title: string;
  body: string;
  onClick(): void;
}

function NotificationCard({ title, body, onClick }: NotificationCardProps) {
  return (
    <button className="notification-card" onClick={onClick}>
      <Icon name="map-marker-path" />
      <span>
        <strong>{title}</strong>
        {body}
      </span>
    </button>
  );
}

/** Covers the app while it is in the background. */
export function LockScreen({
  state,
  onOpenApp,
  onOpenNotification,
}: LockScreenProps) {
  const time = useDeviceTime(state.clockOffsetMs);
  return (
    <section className="lock-screen" aria-label="Lock screen">
      <time>{formatClockFace(time)}</time>
      <div className="notification-list">
        {state.trackingNotice && (
          <NotificationCard {...state.trackingNotice} onClick={onOpenApp} />
        )}
        {state.notifications.map(({ id, title, body }) => (
          <NotificationCard
            key={id}
            title={title}
            body={body}
            onClick={() => onOpenNotification(id)}
          />
        ))}
      </div>
      <button className="unlock-button" onClick={onOpenApp}>
        Open Tenderway
      </button>
    </section>
  );
}
