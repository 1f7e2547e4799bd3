// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/en';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en.json';

i18next.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
