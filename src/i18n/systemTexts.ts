import type { SettingsStore } from '../stores/settingsStore';
import type { InboxNotification } from '../types/api';
import { createI18n, resolveLanguage } from './createI18n';
import { formatNotification } from './notificationText';

/** Texts that the system shows outside React, in the language selected at call time. */
export function createSystemTexts(
  settingsStore: SettingsStore,
  deviceLocale: string,
) {
  const i18n = createI18n('en');
  const getLanguage = () =>
    resolveLanguage(settingsStore.getState().language, deviceLocale);
  const getTranslator = () => i18n.getFixedT(getLanguage());

  return {
    getNotificationText(notification: InboxNotification) {
      const { distanceUnit } = settingsStore.getState();
      return formatNotification(getTranslator(), notification, distanceUnit);
    },
    getTrackingNotice() {
      const t = getTranslator();
      return {
        title: t('tracking.noticeTitle'),
        body: t('tracking.noticeBody'),
      };
    },
  };
}
