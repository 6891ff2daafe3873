import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook } from '../theme/theme';
import { radius, spacing, TRANSITION_DURATION_MS } from '../theme/tokens';
import { InfoRow, type InfoRowProps } from './InfoRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleRowProps extends Omit<InfoRowProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch whose touch target is the whole row. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => {
    const translateX = withTiming(isOn ? THUMB_TRAVEL : 0, {
      duration: TRANSITION_DURATION_MS,
    });
    return { transform: [{ translateX }] };
  }, [isOn]);

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <InfoRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View
              style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { paddingVertical: spacing.sm },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
