import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface PageHeadingProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

/** The heading of a tab. `children` stands at its trailing edge. */
export function PageHeading({ title, subtitle, children }: PageHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
