import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { radius, shadows, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Tightens the spacing around rows that have their own touch target. */
  hasRows?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, hasRows, style, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, hasRows && styles.rows, style]}>
      {title !== undefined && (
        <AppText
          variant="title"
          role="heading"
          style={hasRows && styles.rowsTitle}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

interface ListCardProps extends PropsWithChildren {
  testID: string;
  onPress(): void;
}

/** A list item. Screen readers announce its text content as one button. */
export function ListCard(props: ListCardProps) {
  const styles = useStyles();
  return <Touchable style={[styles.card, styles.listCard]} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  listCard: { borderRadius: radius.control },
  rows: { gap: 0, paddingVertical: spacing.sm },
  rowsTitle: { marginTop: spacing.sm, marginBottom: spacing.xs },
}));
