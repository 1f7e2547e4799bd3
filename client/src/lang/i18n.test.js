import i18next from 'i18next';

import { isolateText } from '../utils/bidi-isolation';

beforeAll(() => {
  // Hermes has neither.
  delete Intl.PluralRules;
  delete Intl.Locale;
  require('./i18n');
});

test.each([
  ['ar-EG', 0, '٠ عضو'],
  ['ar-EG', 1, 'عضو واحد'],
  ['ar-EG', 2, 'عضوان'],
  ['ar-EG', 3, '٣ أعضاء'],
  ['ar-EG', 11, '١١ عضوًا'],
  ['ar-EG', 100, '١٠٠ عضو'],
  ['ar-MA', 3, '3 أعضاء'],
  ['ar-EG-u-nu-latn', 3, '3 أعضاء'],
  ['fr', 0, '0 membre'],
  ['es-MX', 0, '0 miembros'],
  ['es', 1_000_000, '1000000 miembros'],
])('%s has the plural form and the digits for %i', (lng, count, expected) => {
  expect(i18next.t('groups.memberCount', { lng, count })).toBe(expected);
});

test('a fraction has the decimal separator of the language', () => {
  expect(i18next.t('voice.rate', { lng: 'fr', rate: 1.5 })).toBe('1,5×');
});

test('a phone number is isolated in an Arabic sentence, and does not wrap', () => {
  const number = '+254 712 123456';
  expect(i18next.t('newChat.notRegistered', { lng: 'ar', number })).toContain(
    isolateText('+254\u00A0712\u00A0123456'),
  );
});

test('an English sentence isolates only a right-to-left name', () => {
  const formatInvitation = (name) => i18next.t('newChat.inviteName', { lng: 'en', name });
  expect(formatInvitation('ليلى')).toBe(`Invite ${isolateText('ليلى')}`);
  expect(formatInvitation('Ben')).toBe('Invite Ben');
});
