import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';

import type { Colors } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { MAX_FONT_SCALE } from '../theme/tokens';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
  /** Grows with the system text size, for an icon inside a line of text. */
  isInline?: boolean;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 22,
  color = 'textSecondary',
  isInline = false,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
