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

const PARTS = [
  require('./parts/media.json'),
  require('./parts/voice.json'),
  require('./parts/groups.json'),
  require('./parts/calls.json'),
  require('./parts/dial-out.json'),
  require('./parts/settings.json'),
  require('./parts/usage.json'),
  require('./parts/background.json'),
  require('./parts/actions.json'),
  require('./parts/chats.json'),
];
for (const part of PARTS) i18next.addResourceBundle('en', 'translation', part, true, true);
