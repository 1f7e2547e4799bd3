import { getLocaleDirection } from './languages';
import { isolateText } from '../utils/bidi-isolation';
import { getTextDirection } from '../utils/text-direction';

const PHONE_NUMBER_PATTERN = /^\+[\d ]+$/;

const numberFormatsByLocale = new Map();

function getNumberFormat(locale) {
  if (!numberFormatsByLocale.has(locale)) {
    numberFormatsByLocale.set(locale, new Intl.NumberFormat(locale, { useGrouping: false }));
  }
  return numberFormatsByLocale.get(locale);
}

function preventPhoneNumberWrap(text) {
  return PHONE_NUMBER_PATTERN.test(text) ? text.replaceAll(' ', '\u00A0') : text;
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
    const text = preventPhoneNumberWrap(value);
    const hasRtlText = getLocaleDirection(locale) === 'rtl' || getTextDirection(text) === 'rtl';
    return hasRtlText ? isolateText(text) : text;
  },
};
