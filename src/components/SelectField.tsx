import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { fonts, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  placeholder: string;
  options: { value: string; label: string }[];
  /** The empty string selects the placeholder. */
  value: string;
  onChange(value: string): void;
  error?: string;
  isReadOnly?: boolean;
}

/**
 * The picker is an inline wheel on iOS, so it opens in a sheet. On Android it
 * opens its own dialog, so it lies transparent over the field.
 */
export function SelectField({
  label,
  placeholder,
  options,
  value,
  onChange,
  error,
  isReadOnly,
}: SelectFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      // The native pickers read this prop and ignore `aria-label`.
      accessibilityLabel={label}
      prompt={label}
      enabled={!isReadOnly}
      selectedValue={value}
      onValueChange={nextValue => onChange(nextValue)}
      itemStyle={[styles.wheelItem, { color: colors.text }]}
      style={!isWheel && styles.overlay}
    >
      <Picker.Item label={placeholder} value="" />
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame label={label} error={error} isReadOnly={isReadOnly}>
      <View aria-hidden style={styles.value}>
        <AppText color={selectedLabel ? 'text' : 'textSecondary'}>
          {selectedLabel ?? placeholder}
        </AppText>
      </View>
      {!isReadOnly && <Icon name="chevron-down" />}
      {isWheel ? (
        <Touchable
          aria-label={label}
          aria-valuetext={selectedLabel ?? placeholder}
          disabled={isReadOnly}
          onPress={() => setIsSheetOpen(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        picker
      )}
      {isSheetOpen && (
        <Sheet
          label={label}
          actions={
            <Button
              label={t('common.done')}
              onPress={() => setIsSheetOpen(false)}
            />
          }
          onClose={() => setIsSheetOpen(false)}
        >
          {picker}
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
  overlay: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    // Android hides a fully transparent view from TalkBack.
    opacity: 0.01,
  },
  wheelItem: { fontFamily: fonts.regular, fontSize: 17 },
});
