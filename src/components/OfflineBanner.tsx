import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatUpdatedAt } from '../hooks/useFormatUpdatedAt';
import { useIsOnline } from '../hooks/useServices';
import { createStylesHook } from '../theme/theme';
import { COMPACT_FONT_SCALE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner({ updatedAtMs }: { updatedAtMs?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatUpdatedAt = useFormatUpdatedAt();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <AppText
        variant="label"
        color="warning"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {updatedAtMs
          ? t('common.offlineSince', { time: formatUpdatedAt(updatedAtMs) })
          : t('common.offline')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
}));
