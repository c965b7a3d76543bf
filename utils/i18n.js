// Hermes lacks Intl.PluralRules, and i18next needs it when it initializes.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from '../locales/en.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text as text, so HTML escaping would only corrupt it.
  interpolation: { escapeValue: false },
});

/** Translates a key of locales/en.json. */
export const { t } = i18n;
