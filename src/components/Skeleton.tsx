import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { SplitRow } from './SplitRow';

const PULSE_DURATION_MS = 800;

/** Pulsing card outlines, shown until the first response arrives. */
export function Skeleton({ cardCount }: { cardCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }), [opacity]);

  useEffect(() => {
    const fade = withTiming(0.55, { duration: PULSE_DURATION_MS });
    opacity.value = withRepeat(fade, -1, true);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, pulse]}
    >
      {Array.from({ length: cardCount }, (_value, index) => (
        <Card key={index}>
          <SplitRow>
            <View style={[styles.bar, styles.short]} />
            <View style={[styles.bar, styles.chip]} />
          </SplitRow>
          <View style={[styles.bar, styles.headline]} />
          <View style={[styles.bar, styles.long]} />
          <View style={[styles.bar, styles.medium]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  cards: { gap: spacing.md },
  bar: { height: 14, borderRadius: 12, backgroundColor: colors.neutralTint },
  short: { width: '38%' },
  medium: { width: '58%' },
  long: { width: '78%' },
  chip: { width: 76, height: 24 },
  headline: { width: '32%', height: 24 },
}));
