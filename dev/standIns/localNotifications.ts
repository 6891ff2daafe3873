import type { LocalNotifications } from '../../src/platform/adapters';
import type { DeviceStore } from '../device/deviceStore';

interface LocalNotificationsStandIn extends LocalNotifications {
  /** Acts as a tap: opens the app and reports the notification's payload. */
  openNotification(notificationId: string): void;
}

export function createLocalNotifications(
  device: DeviceStore,
): LocalNotificationsStandIn {
  const openListeners = new Set<(payload: string) => void>();

  const hasPermission = async () => device.getState().areNotificationsAllowed;

  function listOtherNotifications(notificationId: string) {
    return device
      .getState()
      .notifications.filter(({ id }) => id !== notificationId);
  }

  return {
    requestPermission: hasPermission,
    hasPermission,
    async show(notification) {
      if (!device.getState().areNotificationsAllowed) {
        return;
      }
      device.setState({
        notifications: [
          notification,
          ...listOtherNotifications(notification.id),
        ],
      });
    },
    onOpen(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
    openNotification(notificationId) {
      const notification = device
        .getState()
        .notifications.find(({ id }) => id === notificationId);
      if (notification === undefined) {
        throw new Error(`no notification has id ${notificationId}`);
      }
      device.setState({
        isInForeground: true,
        notifications: listOtherNotifications(notificationId),
      });
      openListeners.forEach(listener => listener(notification.payload));
    },
  };
}
