import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Colors } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { MAX_FONT_SCALE, type TextVariant, typography } from '../theme/tokens';

/** The largest size in points that the system's text size setting can produce. */
const MAX_SCALED_FONT_SIZE = 44;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  isCentered?: boolean;
  /** Gives all digits one width, for money and timers. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isNumeric,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const font = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / font.fontSize,
      )}
      style={[
        styles.text,
        font,
        { color: colors[color] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
