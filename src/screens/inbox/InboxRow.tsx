import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NOTIFICATION_APPEARANCES } from '../../components/appearances';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { SplitRow } from '../../components/SplitRow';
import { Touchable } from '../../components/Touchable';
import { useClockValue } from '../../hooks/useClockValue';
import { useSettings } from '../../hooks/useServices';
import { formatTime } from '../../i18n/dateFormats';
import { formatInboxEntry } from '../../i18n/notificationText';
import { formatAge } from '../../i18n/quantityFormats';
import { useOpenNotification } from '../../navigation/useOpenNotification';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import type { InboxNotification } from '../../types/api';
import { getDayOffset, toPhoneIsoTime } from '../../utils/time';

interface InboxRowProps {
  notification: InboxNotification;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** One row of a day's card. It shows its age today, and its time on earlier days. */
export function InboxRow({
  notification,
  isFirstOfDay,
  isLastOfDay,
}: InboxRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { distanceUnit } = useSettings();
  const openNotification = useOpenNotification();
  const { title, body } = formatInboxEntry(t, notification, distanceUnit);
  const createdAt = toPhoneIsoTime(notification.createdAt);
  const receivedText = useClockValue(nowMs =>
    getDayOffset(createdAt, nowMs) === 0
      ? formatAge(t, nowMs - Date.parse(createdAt))
      : formatTime(t, createdAt),
  );
  const isUnread = notification.readAt === null;

  return (
    <Touchable
      testID={`notification-${notification.id}`}
      onPress={() => openNotification(notification)}
      style={[
        styles.row,
        isFirstOfDay && styles.first,
        isLastOfDay && styles.last,
      ]}
    >
      <View>
        <IconBadge {...NOTIFICATION_APPEARANCES[notification.type]} />
        {isUnread && (
          <View role="img" aria-label={t('inbox.unread')} style={styles.dot} />
        )}
      </View>
      <View style={styles.text}>
        <SplitRow align="baseline">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText
            variant="caption"
            color={isUnread ? 'primary' : 'textSecondary'}
          >
            {receivedText}
          </AppText>
        </SplitRow>
        <AppText variant="detail" color="textSecondary">
          {body}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
  last: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
  text: { flex: 1, gap: 2 },
  dot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
