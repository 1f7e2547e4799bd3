import englishNames from 'cldr-localenames-full/main/en/territories.json';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/max';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** Returns `{ code, name, flag, callingCode }` for an ISO country `code`. */
export function describeCountry(code) {
  const indicators = [...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET);
  return {
    code,
    name: englishNames.main.en.localeDisplayNames.territories[code],
    flag: String.fromCodePoint(...indicators),
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}

export function listCountries() {
  const { compare } = new Intl.Collator();
  return getCountries()
    .map(describeCountry)
    .sort((first, second) => compare(first.name, second.name));
}
