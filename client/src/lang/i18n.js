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
