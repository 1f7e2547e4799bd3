import parsePhoneNumber, { AsYouType } from 'libphonenumber-js/max';

import { parseTypedPhoneNumber } from '../utils/phone-number';
import { normalizeDigits } from '../utils/text';

/** An exit code and the 15 digits of E.164. */
export const MAX_DIAL_STRING_LENGTH = 20;

const MAX_SHORT_NUMBER_LENGTH = 6;
// The most widely used ones. Any other is explained as a short number when it is called.
const EMERGENCY_NUMBERS = ['000', '110', '111', '112', '119', '190', '911', '999', '10111'];
const LINE_TYPES = { MOBILE: 'mobile', FIXED_LINE: 'landline' };

/** Returns pasted or saved `text` as keypad characters, or '' if it holds no single number. */
export function convertToDialString(text, homeCountry) {
  const phoneE164 = parseTypedPhoneNumber(text, homeCountry);
  if (phoneE164) return phoneE164;
  const characters = normalizeDigits(text.normalize('NFKC')).replace(/[\s\p{Cf}\p{Pd}().]/gu, '');
  const isDialString = /^\+?\d+$/.test(characters) && characters.length <= MAX_DIAL_STRING_LENGTH;
  return isDialString ? characters : '';
}

/**
 * Returns `{ text, country, phoneE164, lineType, isEmergency, isShort }` for `dialString` as typed
 * in `homeCountry`. `phoneE164` is null until the number is valid; `text` then shows that number.
 */
export function describeDialString(dialString, homeCountry) {
  const phoneE164 = parseTypedPhoneNumber(dialString, homeCountry);
  const isEmergency = EMERGENCY_NUMBERS.includes(dialString);
  if (phoneE164 && !isEmergency) {
    const number = parsePhoneNumber(phoneE164);
    const lineType = LINE_TYPES[number.getType()];
    return { text: number.formatInternational(), country: number.country, phoneE164, lineType };
  }
  const formatter = new AsYouType(homeCountry);
  const text = formatter.input(dialString);
  const isShort = !dialString.startsWith('+') && dialString.length <= MAX_SHORT_NUMBER_LENGTH;
  return isShort
    ? { text: dialString, phoneE164: null, isEmergency, isShort }
    : { text, country: formatter.getCountry(), phoneE164: null };
}
