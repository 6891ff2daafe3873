import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

/** Warns that the phone blocks notifications, whatever the toggles say. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { isDenied, openSettings } = useNotificationPermission();
  if (!isDenied) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('profile.blockedTitle')}
      message={t('profile.blockedMessage')}
      action={{
        label: t('common.openSettings'),
        onPress: openSettings,
      }}
    />
  );
}
