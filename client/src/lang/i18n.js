// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import ar from './ar.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import { FALLBACK_LANGUAGE } from './languages';
import { placeholderFormatter } from './placeholder-formatter';

i18next
  .use(placeholderFormatter)
  .use(initReactI18next)
  .init({
    resources: {
      ar: { translation: ar },
      en: { translation: en },
      es: { translation: es },
      fr: { translation: fr },
    },
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false, alwaysFormat: true },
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
