import type { ReactNode } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  type TextInputProps,
  useWindowDimensions,
  View,
} from 'react-native';

import { MOBILITY_ICONS } from '../../components/appearances';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { ToggleRow } from '../../components/ToggleRow';
import { spacing } from '../../theme/tokens';

/** The narrowest column at the default text size, in points. */
const MIN_COLUMN_WIDTH = 130;

interface AccessToggleProps {
  name: 'wheelchairAccessible' | 'stretcherCapable';
  icon: IconName;
}

function AccessToggle({ name, icon }: AccessToggleProps) {
  const { t } = useTranslation();
  const { input } = useField<boolean>(name);
  return (
    <ToggleRow
      icon={icon}
      title={t(`vehicle.${name}`)}
      isOn={input.value}
      onChange={input.onChange}
    />
  );
}

/** Two fields side by side, or stacked on a narrow screen and with large text. */
function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {children.map((field, index) => (
        <View key={index} style={[styles.column, { flexBasis }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const NAME_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
};

export function VehicleFields() {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <FieldPair>
          <TextField
            name="make"
            label={t('vehicle.make')}
            nextName="model"
            {...NAME_INPUT_PROPS}
          />
          <TextField
            name="model"
            label={t('vehicle.model')}
            nextName="color"
            {...NAME_INPUT_PROPS}
          />
        </FieldPair>
        <FieldPair>
          <TextField
            name="color"
            label={t('vehicle.color')}
            nextName="plate"
            {...NAME_INPUT_PROPS}
          />
          <TextField
            name="plate"
            label={t('vehicle.plate')}
            nextName="capacity"
            {...NAME_INPUT_PROPS}
            autoCapitalize="characters"
          />
        </FieldPair>
        <TextField
          name="capacity"
          label={t('vehicle.capacity')}
          inputMode="numeric"
          enterKeyHint="done"
        />
      </Card>
      <Card hasRows>
        <AccessToggle
          name="wheelchairAccessible"
          icon={MOBILITY_ICONS.wheelchair}
        />
        <AccessToggle name="stretcherCapable" icon={MOBILITY_ICONS.stretcher} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
