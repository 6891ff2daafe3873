import { type PropsWithChildren, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';

import { useServices, useSettings } from '../hooks/useServices';
import { createI18n, resolveLanguage } from '../i18n/createI18n';
import { darkTheme, lightTheme, ThemeContext } from '../theme/theme';

/** Applies the theme and language settings, falling back to the phone's. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const settings = useSettings();
  const { deviceLocale } = useServices().adapters;
  const systemScheme = useColorScheme();
  const scheme = settings.theme === 'system' ? systemScheme : settings.theme;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const language = resolveLanguage(settings.language, deviceLocale);
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
