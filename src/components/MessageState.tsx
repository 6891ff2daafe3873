import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface MessageStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A centered empty, error or result state. `children` holds its action. */
export function MessageState({
  icon,
  tone,
  title,
  message,
  children,
}: MessageStateProps) {
  return (
    <View style={styles.state}>
      <IconBadge icon={icon} tone={tone} size={88} />
      <View style={styles.text}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  action: { minWidth: 200, maxWidth: '100%' },
  text: { gap: spacing.sm, width: '100%', maxWidth: 290 },
});
