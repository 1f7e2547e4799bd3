// The fixture's expected numbers are model-labelled.
import { getPhoneNumberCandidates, parseTypedPhoneNumber } from './phone-number';
import cases from '../../tests/fixtures/phone-numbers.json';

describe('getPhoneNumberCandidates', () => {
  test.each(cases.filter((row) => row.expectedE164))(
    'matches $name',
    ({ input, ownPhoneE164, expectedE164 }) => {
      const candidates = getPhoneNumberCandidates(input, ownPhoneE164);
      expect(candidates).toContain(expectedE164);
      expect(candidates.length).toBeLessThanOrEqual(4);
    },
  );

  test.each(cases.filter((row) => !row.expectedE164))(
    'finds none in $name',
    ({ input, ownPhoneE164 }) => {
      expect(getPhoneNumberCandidates(input, ownPhoneE164)).toEqual([]);
    },
  );

  test('does not match a foreign number that ends in the same digits', () => {
    expect(getPhoneNumberCandidates('+1 740 212 3456', '+447400654321')).toEqual(['+17402123456']);
  });
});

describe('parseTypedPhoneNumber', () => {
  test.each([
    ['(202) 555-0142', 'US', '+12025550142'],
    ['07400 123456', 'GB', '+447400123456'],
    ['(+44) 7400 123456 mobile', 'US', '+447400123456'],
    ['0044 7400 123456', 'US', '+447400123456'],
    ['٠١٠٠١٢٣٤٥٦٧', 'EG', '+201001234567'],
  ])('reads %s in %s', (input, country, expected) => {
    expect(parseTypedPhoneNumber(input, country)).toBe(expected);
  });

  test.each(['', '555 0142', '447400123456', '*123#'])('does not guess for %j', (input) => {
    expect(parseTypedPhoneNumber(input, 'US')).toBeNull();
  });
});
