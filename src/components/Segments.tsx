import { View } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { COMPACT_FONT_SCALE, spacing, touchTarget } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.segments}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  segments: {
    flexDirection: 'row',
    marginTop: -spacing.sm,
    marginHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchTarget.regular,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -1,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
}));
