import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { InfoRow, type InfoRowProps } from './InfoRow';
import { Touchable } from './Touchable';

interface MenuRowProps extends Omit<InfoRowProps, 'trailing'> {
  /** Without it, the row shows a lock in place of the chevron. */
  onPress?(): void;
}

export function MenuRow({ onPress, ...rowProps }: MenuRowProps) {
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        <InfoRow {...rowProps} trailing={<Icon name="lock-outline" />} />
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <InfoRow {...rowProps} trailing={<Icon name="chevron-right" />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
