import { createInstance, type i18n } from 'i18next';

import type { SettingsState } from '../stores/settingsStore';
import en from './translations/en.json';
import es from './translations/es.json';

type Language = Exclude<SettingsState['language'], 'system'>;

/** The type makes a key that is missing from a language a compile error. */
const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
};

export function resolveLanguage(
  setting: SettingsState['language'],
  deviceLocale: string,
): Language {
  if (setting !== 'system') {
    return setting;
  }
  return /^es([-_]|$)/i.test(deviceLocale) ? 'es' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
