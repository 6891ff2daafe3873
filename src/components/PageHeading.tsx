import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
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
        <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText color="textSecondary" maxFontSizeMultiplier={1.4}>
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
