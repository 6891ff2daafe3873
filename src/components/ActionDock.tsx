import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DOCK_COOLDOWN_MS } from '../config/ui';
import { useCooldown } from '../hooks/useCooldown';
import { createStylesHook } from '../theme/theme';
import { COMPACT_FONT_SCALE, spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface ActionDockProps extends PropsWithChildren {
  /** Says why the action is disabled, or when it opens. */
  hint?: string;
}

/** Holds a screen's primary action at the bottom edge. A double tap never reaches the next dock's. */
export function ActionDock({ hint, children }: ActionDockProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCoolingDown = useCooldown(useIsFocused(), DOCK_COOLDOWN_MS);
  return (
    <View
      style={[
        styles.dock,
        isCoolingDown && styles.inert,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      {hint !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  dock: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inert: { pointerEvents: 'none' },
}));
