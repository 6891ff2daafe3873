import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';
import { type Tone, TONES } from '../theme/tones';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({
  icon,
  tone = 'primary',
  size = 40,
}: IconBadgeProps) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors[tint] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
