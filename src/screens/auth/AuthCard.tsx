import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { radius, spacing } from '../../theme/tokens';

export function AuthIntro(props: { heading: string; message: string }) {
  return (
    <View style={styles.intro}>
      <AppText variant="heading" role="heading">
        {props.heading}
      </AppText>
      <AppText color="textSecondary">{props.message}</AppText>
    </View>
  );
}

export function AuthCard({ children }: PropsWithChildren) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingVertical: spacing.sm },
  card: {
    gap: spacing.lg,
    padding: spacing.gutter,
    borderRadius: radius.sheet,
  },
});
