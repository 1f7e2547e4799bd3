import { getLocaleDirection } from './languages';
import { isolateText } from '../utils/bidi-isolation';
import { getTextDirection } from '../utils/text-direction';

const numberFormatsByLocale = new Map();

function getNumberFormat(locale) {
  if (!numberFormatsByLocale.has(locale)) {
    numberFormatsByLocale.set(locale, new Intl.NumberFormat(locale, { useGrouping: false }));
  }
  return numberFormatsByLocale.get(locale);
}

/**
 * An i18next module that formats every placeholder value. A number gets the locale's digits. A
 * string keeps its own direction, so that a name or a phone number is not reordered by its sentence.
 */
export const placeholderFormatter = {
  type: 'formatter',
  format(value, formatName, locale) {
    if (typeof value === 'number') return getNumberFormat(locale).format(value);
    if (typeof value !== 'string') return value;
    const hasRtlText = getLocaleDirection(locale) === 'rtl' || getTextDirection(value) === 'rtl';
    return hasRtlText ? isolateText(value) : value;
  },
};
