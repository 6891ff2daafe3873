import { NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '../components/BrandMark';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOnline } from '../hooks/useServices';
import { useSessionState } from '../hooks/useSession';
import { createStylesHook, useTheme } from '../theme/theme';
import { fonts } from '../theme/tokens';
import { AuthNavigator } from './AuthNavigator';
import { ProviderNavigator } from './ProviderNavigator';

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      colors: { ...colors, card: colors.surface, notification: colors.danger },
      fonts: {
        regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
        medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
        bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
        heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
      },
    }),
    [colors, isDark],
  );
}

export function RootNavigator() {
  const styles = useStyles();
  const theme = useNavigationTheme();
  const { status, provider } = useSessionState();
  const { t } = useTranslation();
  // Every mounted screen has an offline banner, so the announcement is made once, here.
  useAnnouncement(useIsOnline() ? undefined : t('common.offline'));

  if (status === 'restoring') {
    return (
      <View style={styles.launch}>
        <BrandMark />
      </View>
    );
  }
  return (
    // The key drops the navigation state, so no screen outlives its provider's session.
    <NavigationContainer
      key={provider?.id}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      {provider ? <ProviderNavigator /> : <AuthNavigator />}
    </NavigationContainer>
  );
}

const useStyles = createStylesHook(colors => ({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
