import { getLocales } from 'expo-localization';

export const deviceLocale = {
  /** In the user's order of preference. */
  languages: () => getLocales().map((locale) => locale.languageCode),
  region: () => getLocales()[0].regionCode,
};
