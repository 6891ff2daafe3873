import { type RefObject, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRevealFocusedInput } from '../hooks/useRevealFocusedInput';
import { spacing } from '../theme/tokens';

/** The scrolling content of a screen, with gutters and room for the home bar. */
export function ScrollBody({
  ref,
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: RefObject<ScrollView | null> }) {
  const insets = useSafeAreaInsets();
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const contentRef = useRevealFocusedInput(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        bodyStyles.content,
        { paddingBottom: spacing.lg + insets.bottom },
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

export const bodyStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
});
