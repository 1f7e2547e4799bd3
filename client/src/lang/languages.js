export const FALLBACK_LANGUAGE = 'en';

/** Each language's name for itself, by ISO 639 code. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español', fr: 'Français', ar: 'العربية' };

const RTL_LANGUAGES = ['ar'];

/**
 * Returns the BCP 47 tag for `setting`, a language code or 'system'. The tag has the region of the
 * first of `deviceLocales` in that language, which selects the digits and the date order.
 */
export function resolveLocale(setting, deviceLocales) {
  const isSystem = setting === 'system';
  const deviceLocale = deviceLocales.find(({ languageCode }) =>
    isSystem ? languageCode in LANGUAGE_NAMES : languageCode === setting,
  );
  return deviceLocale?.languageTag ?? (isSystem ? FALLBACK_LANGUAGE : setting);
}

/** Returns 'rtl' or 'ltr' for `locale`, a result of resolveLocale. */
export function getLocaleDirection(locale) {
  return RTL_LANGUAGES.includes(locale.split('-')[0]) ? 'rtl' : 'ltr';
}
