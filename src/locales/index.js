// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import * as en from './en';
import { createLabels } from './labels';
import * as zh from './zh';

export const STRINGS = { en: { ...en }, zh: { ...zh } };

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: STRINGS.en }, zh: { translation: STRINGS.zh } },
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React shows strings as text, so escaping would put entities on the screen.
  interpolation: { escapeValue: false },
});

export const languageFor = (preferred) => preferred.find((code) => code in STRINGS) ?? 'en';

export function wordsIn(language) {
  const t = i18n.getFixedT(language);
  return { t, labels: createLabels(t) };
}
