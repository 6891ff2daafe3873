import { type ReactNode, useEffect, useRef } from 'react';
import { useField, useForm } from 'react-final-form';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, useTheme } from '../theme/theme';
import { fonts, MAX_FONT_SCALE, spacing } from '../theme/tokens';
import { getVisibleError, keepText } from '../utils/formField';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends TextInputProps {
  /** The field's name in the enclosing react-final-form `Form`. */
  name: string;
  label: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The field that the return key moves to. */
  nextName?: string;
}

export function TextField({
  name,
  label,
  hint,
  leading,
  trailing,
  nextName,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { input, meta } = useField<string>(name, { parse: keepText });
  const form = useForm();
  const inputRef = useRef<TextInput>(null);

  // `form.focus(name)` only marks the field active; this moves the keyboard to it.
  useEffect(() => {
    if (meta.active) {
      inputRef.current?.focus();
    }
  }, [meta.active]);

  const chainProps: TextInputProps | undefined = nextName
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.focus(nextName),
      }
    : undefined;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={getVisibleError(meta)}
      isFocused={meta.active}
      isReadOnly={inputProps.readOnly}
    >
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={input.value}
        onChangeText={input.onChange}
        onFocus={() => input.onFocus()}
        onBlur={() => input.onBlur()}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...chainProps}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The frame draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 72, textAlignVertical: 'top' },
}));
