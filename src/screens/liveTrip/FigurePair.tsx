import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SplitRow } from '../../components/SplitRow';
import type { Colors } from '../../theme/colors';
import { COMPACT_FONT_SCALE } from '../../theme/tokens';

export interface Figure {
  label: string;
  value: string;
  color?: keyof Colors;
}

/** The large figure that a driver reads at a glance, beside an optional smaller one. */
export function FigurePair({ main, side }: { main: Figure; side?: Figure }) {
  return (
    <SplitRow align="flex-end">
      <View accessible style={styles.figure}>
        <AppText
          variant="detail"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {main.label}
        </AppText>
        <AppText
          variant="display"
          isNumeric
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {main.value}
        </AppText>
      </View>
      {side && (
        <View accessible style={[styles.figure, styles.side]}>
          <AppText
            variant="detail"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {side.label}
          </AppText>
          <AppText
            variant="figure"
            color={side.color}
            isNumeric
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {side.value}
          </AppText>
        </View>
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
  side: { alignItems: 'flex-end', paddingBottom: 2 },
});
