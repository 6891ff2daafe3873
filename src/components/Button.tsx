import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Colors } from '../theme/colors';
import { useTheme } from '../theme/theme';
import {
  COMPACT_FONT_SCALE,
  radius,
  spacing,
  touchTarget,
} from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Appearance {
  color: keyof Colors;
  fill?: keyof Colors;
}

const APPEARANCES = {
  primary: { color: 'onPrimary', fill: 'primary' },
  secondary: { color: 'primary', fill: 'primaryTint' },
  danger: { color: 'onPrimary', fill: 'danger' },
  text: { color: 'primary' },
  dangerText: { color: 'danger' },
} satisfies Record<string, Appearance>;

export interface ButtonProps {
  /** The visible text, which is also the accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isLarge?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Ignores presses without changing its look, for a pause too short to show. */
  isInert?: boolean;
}

function getDisabledAppearance({ fill }: Appearance): Appearance {
  return { color: 'textSecondary', fill: fill && 'neutralTint' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isDisabled,
  isLoading,
  isInert,
}: ButtonProps) {
  const { colors } = useTheme();
  const { color, fill }: Appearance = isDisabled
    ? getDisabledAppearance(APPEARANCES[variant])
    : APPEARANCES[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || isInert}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        isLarge && styles.large,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isLarge && fill ? 'action' : 'bodyStrong'}
        color={color}
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget.regular,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  filled: { minHeight: touchTarget.field },
  large: { minHeight: touchTarget.trip },
});
