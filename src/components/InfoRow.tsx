import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

export interface InfoRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** A round tinted icon, a title over a subtitle, and an optional trailing element. */
export function InfoRow({
  icon,
  tone,
  title,
  subtitle,
  trailing,
}: InfoRowProps) {
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
