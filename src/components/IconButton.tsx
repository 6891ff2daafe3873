import { View } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { radius, shadows, touchTarget } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `floating` stands on the map. `floating` and `tinted` have the trip's touch target. */
  variant?: 'plain' | 'neutral' | 'tinted' | 'floating';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
}: IconButtonProps) {
  const styles = useStyles();
  const isLarge = variant === 'tinted' || variant === 'floating';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.centered, isLarge ? styles.largeTarget : styles.target]}
    >
      <View style={[styles.centered, styles.circle, styles[variant]]}>
        <Icon
          name={icon}
          size={24}
          color={variant === 'tinted' ? 'primary' : 'text'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { width: touchTarget.regular, height: touchTarget.regular },
  largeTarget: { width: touchTarget.trip, height: touchTarget.trip },
  circle: { width: 40, height: 40, borderRadius: radius.pill },
  plain: {},
  neutral: { backgroundColor: colors.neutralTint },
  tinted: { width: 48, height: 48, backgroundColor: colors.primaryTint },
  floating: {
    width: 48,
    height: 48,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
