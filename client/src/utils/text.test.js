import { getInitials, isWithinLimit, normalizeDigits } from './text';
import { DISPLAY_NAME_LIMIT } from '../constants/limits';

test.each(['é'.repeat(40), 'e\u0301'.repeat(40), `${'a'.repeat(39)}👨‍👩‍👧‍👦`, '🇰🇪'])(
  'the name %s is within the limit',
  (name) => {
    expect(isWithinLimit(name, DISPLAY_NAME_LIMIT)).toBe(true);
  },
);

test('41 graphemes exceed the name limit', () => {
  expect(isWithinLimit('é'.repeat(41), DISPLAY_NAME_LIMIT)).toBe(false);
});

test('one very long grapheme exceeds the byte cap', () => {
  expect(isWithinLimit(`a${'\u0301'.repeat(600)}`, DISPLAY_NAME_LIMIT)).toBe(false);
});

test.each([
  ['amara de la sample', 'AS'],
  ['عمر خالد', 'ع\u200Cخ'],
  ['🇰🇪', '🇰🇪'],
  ['👨‍👩‍👧‍👦 family', '👨‍👩‍👧‍👦F'],
  ['', ''],
])('the initials of %j are whole graphemes', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '১২৩৪৫৬', '１２３４５６', '123456'])(
  'the code %s is 123456',
  (code) => {
    expect(normalizeDigits(code)).toBe('123456');
  },
);
