import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { COMPACT_FONT_SCALE, spacing, touchTarget } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function ScreenHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <AppText
        variant="action"
        role="heading"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1, marginRight: touchTarget.regular },
}));
