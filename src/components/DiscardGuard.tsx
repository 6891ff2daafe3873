import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the back button, a swipe or a link drops typed input. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}) {
  const { t } = useTranslation();
  const guard = useDiscardGuard(hasUnsavedInput);
  if (!guard.isAsking) {
    return null;
  }
  return (
    <ConfirmSheet
      icon="pencil-off-outline"
      tone="danger"
      title={t('discard.title')}
      message={t('discard.message')}
      action={{ label: t('discard.confirm'), onPress: guard.discardInput }}
      secondaryAction={{ label: t('discard.keep'), onPress: guard.keepEditing }}
      onClose={guard.keepEditing}
    />
  );
}
