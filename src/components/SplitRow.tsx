import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../theme/tokens';

interface SplitRowProps extends PropsWithChildren {
  align?: ViewStyle['alignItems'];
}

/** Places two children at opposite edges, and stacks them when they do not fit. */
export function SplitRow({ align = 'center', children }: SplitRowProps) {
  return <View style={[styles.row, { alignItems: align }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
