import { getLocales } from 'expo-localization';

/** The device's language tags, the preferred one first. */
export function deviceLocales(): string[] {
  return getLocales().map((locale) => locale.languageTag);
}

/** The ISO 4217 code of the device's region. A browser does not tell. */
export function deviceCurrency(): string | undefined {
  return getLocales()[0]?.currencyCode ?? undefined;
}
