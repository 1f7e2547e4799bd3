import arabicNames from 'cldr-localenames-full/main/ar/territories.json';
import englishNames from 'cldr-localenames-full/main/en/territories.json';
import spanishNames from 'cldr-localenames-full/main/es/territories.json';
import frenchNames from 'cldr-localenames-full/main/fr/territories.json';
import i18next from 'i18next';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/max';

const CLDR_DATA = {
  ...arabicNames.main,
  ...englishNames.main,
  ...spanishNames.main,
  ...frenchNames.main,
};
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** Returns `{ code, name, flag, callingCode }` for an ISO country `code`, in the app's language. */
export function describeCountry(code) {
  const indicators = [...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET);
  return {
    code,
    name: CLDR_DATA[i18next.resolvedLanguage].localeDisplayNames.territories[code],
    flag: String.fromCodePoint(...indicators),
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}

export function listCountries() {
  const { compare } = new Intl.Collator(i18next.language);
  return getCountries()
    .map(describeCountry)
    .sort((first, second) => compare(first.name, second.name));
}
