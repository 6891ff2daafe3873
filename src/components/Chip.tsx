import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { type Tone, TONES } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface ChipAppearance {
  tone?: Tone;
  icon?: IconName;
}

interface ChipProps extends ChipAppearance {
  label: string;
  isNumeric?: boolean;
}

export function Chip({ label, tone = 'neutral', icon, isNumeric }: ChipProps) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={14} color={color} isInline />}
      <AppText variant="chip" color={color} isNumeric={isNumeric}>
        {label}
      </AppText>
    </View>
  );
}

export function ChipRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.sheet,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
