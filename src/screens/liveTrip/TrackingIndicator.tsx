import { StyleSheet, View } from 'react-native';

import { TRACKING_APPEARANCES } from '../../components/appearances';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTrackingStatus } from '../../hooks/useTrackingStatus';
import { useTheme } from '../../theme/theme';
import {
  COMPACT_FONT_SCALE,
  radius,
  shadows,
  spacing,
} from '../../theme/tokens';
import { TONES } from '../../theme/tones';

export function TrackingIndicator() {
  const { colors } = useTheme();
  const { status, label } = useTrackingStatus();
  const { tone, icon } = TRACKING_APPEARANCES[status];
  const { color, tint } = TONES[tone];
  return (
    <View
      accessible
      role="status"
      testID="tracking-indicator"
      style={[styles.indicator, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
});
