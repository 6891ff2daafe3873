import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../theme/theme';
import { radius, spacing, touchTarget } from '../theme/tokens';
import { type Tone, TONES } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An inline message. Screen readers announce a warning or an error when it appears. */
export function Notice({ tone, icon, title, message, action }: NoticeProps) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(
    isAlert ? [title, message].filter(Boolean).join('. ') : undefined,
  );
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={color} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="label" color={tone === 'neutral' ? 'text' : color}>
            {title}
          </AppText>
        )}
        <AppText variant="detail">{message}</AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color={color}>
              {action.label}
            </AppText>
            <Icon name="chevron-right" size={18} color={color} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1, gap: 2 },
  action: {
    minHeight: touchTarget.regular,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
