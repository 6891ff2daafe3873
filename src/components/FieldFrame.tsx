import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStylesHook } from '../theme/theme';
import { radius, spacing, touchTarget } from '../theme/tokens';
import { AppText } from './AppText';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
  isFocused?: boolean;
  isReadOnly?: boolean;
}

/** The label, border and message around a form control. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused,
  isReadOnly,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          styles.frame,
          isFocused && !isReadOnly && styles.focused,
          isReadOnly && styles.readOnly,
          error !== undefined && styles.invalid,
        ]}
      >
        {children}
      </View>
      {error !== undefined && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger"
        >
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: 6 },
  frame: {
    minHeight: touchTarget.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 3px ${colors.primaryTint}`,
  },
  readOnly: { backgroundColor: colors.neutralTint },
  invalid: { borderColor: colors.danger },
}));
