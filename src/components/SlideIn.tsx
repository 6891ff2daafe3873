import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../theme/tokens';

interface SlideInProps extends ViewProps {
  /** The initial vertical offset in points. A negative value enters from above. */
  fromOffset: number;
}

/** Slides into position on mount. Reanimated skips the motion under reduce-motion. */
export function SlideIn({ fromOffset, style, ...viewProps }: SlideInProps) {
  const offset = useSharedValue(fromOffset);
  const position = useAnimatedStyle(
    () => ({ transform: [{ translateY: offset.value }] }),
    [offset],
  );

  useEffect(() => {
    offset.value = withTiming(0, { duration: TRANSITION_DURATION_MS });
  }, [offset]);

  return <Animated.View style={[style, position]} {...viewProps} />;
}
