import { StyleSheet, View } from 'react-native';

import { spacing, touchTarget } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RadioGroupProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

export function RadioGroup<Value extends string>({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: RadioGroupProps<Value>) {
  return (
    <Card title={title} hasRows>
      <View role="radiogroup" aria-label={title}>
        {values.map(value => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={styles.option}
            >
              <AppText>{getLabel(value)}</AppText>
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'primary' : 'textSecondary'}
                size={24}
              />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: touchTarget.regular,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
