import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useUnreadCount } from '../../hooks/useNotifications';
import { createStylesHook } from '../../theme/theme';
import { FIXED_FONT_SCALE, radius, spacing } from '../../theme/tokens';

const MAX_BADGE_COUNT = 99;

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? t('inbox.unreadLabel', { count }) : t('inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="tab"
            color="onPrimary"
            maxFontSizeMultiplier={FIXED_FONT_SCALE}
          >
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.background,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
