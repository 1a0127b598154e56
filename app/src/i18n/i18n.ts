import { LANGUAGES, type Language } from '@sticker-trade/core/accounts/profile';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLocales } from '@/platform/device-locale';
import { usePreferences } from '@/platform/preferences';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** The language chosen in Settings, or else the first of the device's that the app speaks. */
function wantedLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== 'system') return language;
  const spoken = deviceLocales().flatMap((tag) => LANGUAGES.filter((code) => tag.startsWith(code)));
  return spoken[0] ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, es },
  lng: wantedLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders every string as text, so escaping would only garble names.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(() => {
  if (i18n.language !== wantedLanguage()) void i18n.changeLanguage(wantedLanguage());
});

export function currentLanguage(): Language {
  return i18n.language as Language;
}
