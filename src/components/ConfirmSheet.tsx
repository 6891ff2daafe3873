import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Sheet } from './Sheet';

export interface ConfirmSheetProps extends PropsWithChildren {
  icon: IconName;
  /** `danger` also makes the action a destructive button. */
  tone?: Tone;
  title: string;
  message: string;
  action: ButtonProps;
  /** Replaces "Cancel", which closes the sheet. Null removes it. */
  secondaryAction?: ButtonProps | null;
  onClose(): void;
}

export function ConfirmSheet({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button variant={tone === 'danger' ? 'danger' : 'primary'} {...action} />
      {secondaryAction !== null && (
        <Button
          variant="text"
          label={t('common.cancel')}
          onPress={onClose}
          {...secondaryAction}
        />
      )}
    </>
  );
  return (
    <Sheet label={title} actions={actions} onClose={onClose}>
      <IconBadge icon={icon} tone={tone} size={56} />
      <View style={styles.text}>
        <AppText variant="figure" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
});
