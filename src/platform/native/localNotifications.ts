import { PermissionsAndroid, Platform } from 'react-native';

import { TenderwayDevice } from '../../../modules/tenderway-device';
import type { LocalNotifications } from '../adapters';

/** Before this API level, Android allows notifications without a prompt. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export const localNotifications: LocalNotifications = {
  async requestPermission() {
    if (Platform.OS === 'ios') {
      await TenderwayDevice.requestNotificationPermission();
    } else if (Number(Platform.Version) >= NOTIFICATION_PERMISSION_API_LEVEL) {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
    return TenderwayDevice.areNotificationsEnabled();
  },
  hasPermission: () => TenderwayDevice.areNotificationsEnabled(),

  show: ({ id, title, body, payload }) =>
    TenderwayDevice.showNotification(id, title, body, payload),
  onOpen(listener) {
    async function reportOpenedPayload() {
      const payload = await TenderwayDevice.takeOpenedPayload();
      if (payload) {
        listener(payload);
      }
    }
    const subscription = TenderwayDevice.addListener(
      'onNotificationOpen',
      reportOpenedPayload,
    );
    // The tap that launched the app came before this subscription.
    void reportOpenedPayload();
    return () => subscription.remove();
  },
};
