import { getLocales } from 'expo-localization';

/** The device's language tags, the preferred one first. */
export function deviceLocales(): string[] {
  return getLocales().map((locale) => locale.languageTag);
}
