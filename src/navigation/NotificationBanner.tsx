import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NOTIFICATION_APPEARANCES } from '../components/appearances';
import { IconButton } from '../components/IconButton';
import { InfoRow } from '../components/InfoRow';
import { SlideIn } from '../components/SlideIn';
import { Touchable } from '../components/Touchable';
import { BANNER_DURATION_MS } from '../config/ui';
import { useNotificationStore } from '../hooks/useNotifications';
import { useSettings } from '../hooks/useServices';
import { formatNotification } from '../i18n/notificationText';
import { createStylesHook } from '../theme/theme';
import { radius, shadows, spacing } from '../theme/tokens';
import type { InboxNotification } from '../types/api';

function Banner({ notification }: { notification: InboxNotification }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { distanceUnit } = useSettings();
  const { setState } = useNotificationStore();
  const { title, body } = formatNotification(t, notification, distanceUnit);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    const timer = setTimeout(
      () => setState({ banner: null }),
      BANNER_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [title, body, setState]);

  return (
    <SlideIn
      fromOffset={-120}
      style={[styles.banner, { top: insets.top + spacing.xs }]}
    >
      <Touchable
        testID="notification-banner"
        onPress={() => setState({ banner: null, opened: notification })}
        style={styles.content}
      >
        <InfoRow
          {...NOTIFICATION_APPEARANCES[notification.type]}
          title={title}
          subtitle={body}
        />
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        label={t('common.dismiss')}
        onPress={() => setState({ banner: null })}
      />
    </SlideIn>
  );
}

/** Shows a notification that arrives in the foreground, above every screen. */
export function NotificationBanner() {
  const { banner } = useNotificationStore();
  return banner && <Banner key={banner.id} notification={banner} />;
}

const useStyles = createStylesHook(colors => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.md },
}));
