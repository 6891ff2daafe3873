import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme';
import { radius, SCRIM_COLOR, spacing } from '../theme/tokens';
import { SlideIn } from './SlideIn';

interface SheetProps extends PropsWithChildren {
  label: string;
  /** Buttons that stay in view while `children` scroll. */
  actions: ReactNode;
  onClose(): void;
}

/** A bottom sheet, open while mounted. The scrim and Android's back button close it. */
export function Sheet({ label, actions, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.outside}
        />
        <SlideIn
          fromOffset={120}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View
            style={[
              styles.actions,
              { paddingBottom: Math.max(insets.bottom, spacing.md) },
            ]}
          >
            {actions}
          </View>
        </SlideIn>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { flex: 1, backgroundColor: SCRIM_COLOR },
  outside: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: 24,
    paddingBottom: spacing.md,
  },
  actions: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
}));
