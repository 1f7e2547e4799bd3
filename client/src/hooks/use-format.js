import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '../lang/formatters';

const formattersByLanguage = new Map();

/** Returns the date, size and error formatters of the current language. */
export function useFormat() {
  const { language, getFixedT } = useTranslation().i18n;
  return useMemo(() => {
    // Intl formatters are slow to construct, and every list row needs them.
    if (!formattersByLanguage.has(language)) {
      formattersByLanguage.set(language, createFormatters(language, getFixedT(language)));
    }
    return formattersByLanguage.get(language);
  }, [language, getFixedT]);
}
