import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SplitRow } from '../../components/SplitRow';
import { Touchable } from '../../components/Touchable';
import { spacing, touchTarget } from '../../theme/tokens';
import { RadioMark } from './RadioMark';

interface RadioGroupProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  /** Returns the secondary text that stands beside an option's mark. */
  getDetail(value: Value): string | undefined;
  onSelect(value: Value): void;
}

export function RadioGroup<Value extends string>({
  title,
  values,
  selectedValue,
  getLabel,
  getDetail,
  onSelect,
}: RadioGroupProps<Value>) {
  return (
    <Card title={title} hasRows>
      <View role="radiogroup" aria-label={title}>
        {values.map((value, index) => (
          <Fragment key={value}>
            {index > 0 && <Divider />}
            <Touchable
              role="radio"
              aria-checked={value === selectedValue}
              onPress={() => onSelect(value)}
              style={styles.option}
            >
              <View style={styles.text}>
                <SplitRow>
                  <AppText>{getLabel(value)}</AppText>
                  <AppText variant="detail" color="textSecondary">
                    {getDetail(value)}
                  </AppText>
                </SplitRow>
              </View>
              <RadioMark isSelected={value === selectedValue} />
            </Touchable>
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: touchTarget.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
