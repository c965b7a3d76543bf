// Hermes lacks Intl.PluralRules, and i18next needs it when it initializes.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from '../locales/en.json';
import baseline from '../locales/parts/baseline.json';
import data from '../locales/parts/data.json';
import history from '../locales/parts/history.json';
import paywall from '../locales/parts/paywall.json';
import progress from '../locales/parts/progress.json';
import protocols from '../locales/parts/protocols.json';
import session from '../locales/parts/session.json';
import settings from '../locales/parts/settings.json';
import timer from '../locales/parts/timer.json';
import today from '../locales/parts/today.json';
import tweaks from '../locales/parts/tweaks.json';
import why from '../locales/parts/why.json';

const translation = {
  ...en,
  ...baseline,
  ...data,
  ...history,
  ...paywall,
  ...progress,
  ...protocols,
  ...session,
  ...settings,
  ...timer,
  ...today,
  ...tweaks,
  ...why,
};

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text as text, so HTML escaping would only corrupt it.
  interpolation: { escapeValue: false },
});

/** Translates a key of locales/en.json. */
export const { t } = i18n;
