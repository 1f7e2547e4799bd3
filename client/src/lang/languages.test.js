import { getLocaleDirection, resolveLocale } from './languages';

const createLocale = (languageTag) => ({ languageTag, languageCode: languageTag.split('-')[0] });

test.each([
  ['system', ['fr-CA', 'en-US'], 'fr-CA'],
  ['system', ['sw-KE', 'ar-EG'], 'ar-EG'],
  ['system', ['he-IL'], 'en'],
  ['es', ['en-US', 'es-MX'], 'es-MX'],
  ['ar', ['en-US'], 'ar'],
])('the setting %s on a phone in %j resolves to %s', (setting, languageTags, expected) => {
  expect(resolveLocale(setting, languageTags.map(createLocale))).toBe(expected);
});

test('only Arabic is laid out from right to left', () => {
  const directions = ['ar', 'ar-EG-u-nu-latn', 'es-AR', 'en'].map(getLocaleDirection);
  expect(directions).toEqual(['rtl', 'rtl', 'ltr', 'ltr']);
});
