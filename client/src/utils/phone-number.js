import parsePhoneNumber from 'libphonenumber-js/max';

import { normalizeDigits } from './text';

const MAX_CANDIDATE_COUNT = 4;

// Address books keep numbers from before a country changed its numbering plan.
const RENUMBERING_RULES = [
  [/^\+52(?:1|01|04[45])(\d{10})$/, '+52$1'], // Mexico dropped its mobile and trunk prefixes.
  [/^\+55(\d\d)([6-9]\d{7})$/, (_, area, number) => `+55${area}9${number}`], // Brazil added a 9.
  [/^\+225(\d[0-3]\d{6})$/, '+22501$1'], // Ivory Coast added a prefix per operator.
  [/^\+225(\d[4-6]\d{6})$/, '+22505$1'],
  [/^\+225(\d[7-9]\d{6})$/, '+22507$1'],
  [/^\+229(\d{8})$/, '+22901$1'], // Benin added 01.
];

// In these countries people save local numbers without the area code.
const LOCAL_NUMBER_PATTERNS = {
  AR: /^(?:15)?(\d{6,8})$/,
  BR: /^9?(\d{8})$/,
  CA: /^(\d{7})$/,
  MX: /^(\d{7,8})$/,
  US: /^(\d{7})$/,
};

/** Reduces `input` to digits with an optional leading plus, or to '' if it is not a number. */
function extractDialString(input) {
  const [number] = normalizeDigits(input.normalize('NFKC'))
    .replace(/^[^\d+*#]+/, '')
    .split(/[,;]|\s*(?:ext\.?|x)\s*\d+\s*$/i);
  const withoutLabel = number.replace(/\s[^\d*#]+$/, '');
  if (/[*#\p{L}]/u.test(withoutLabel)) return '';
  return (withoutLabel.startsWith('+') ? '+' : '') + withoutLabel.replace(/\D/g, '');
}

function applyRenumbering(phoneE164) {
  const rule = RENUMBERING_RULES.find(([pattern]) => pattern.test(phoneE164));
  return rule ? phoneE164.replace(...rule) : phoneE164;
}

function parseValidE164(dialString, country) {
  const parsed = parsePhoneNumber(dialString, country);
  const renumbered = parsed && parsePhoneNumber(applyRenumbering(parsed.number));
  return renumbered?.isValid() ? renumbered.number : null;
}

function addOwnAreaCode(dialString, ownNumber) {
  const localNumber = LOCAL_NUMBER_PATTERNS[ownNumber.country]?.exec(dialString)?.[1];
  return localNumber ? ownNumber.number.slice(0, -localNumber.length) + localNumber : '';
}

/**
 * Returns up to four E.164 numbers that the address book entry `input` may mean, most likely
 * first. `ownPhoneE164` supplies the country and area code that the entry omits.
 */
export function getPhoneNumberCandidates(input, ownPhoneE164) {
  const dialString = extractDialString(input);
  const ownNumber = parsePhoneNumber(ownPhoneE164);
  const readings = new Set([
    dialString,
    addOwnAreaCode(dialString, ownNumber),
    dialString.replace(/^(?:\+?00|011|\+)?/, '+'),
  ]);
  const candidates = [...readings]
    .map((reading) => parseValidE164(reading, ownNumber.country))
    .filter(Boolean)
    // An Argentine mobile number saved without its 9 is also a valid landline number.
    .flatMap((number) => [number, number.replace(/^\+54(?!9)/, '+549')]);
  return [...new Set(candidates)].slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the one valid E.164 number that `input` means when typed in `country`, or null. */
export function parseTypedPhoneNumber(input, country) {
  const dialString = extractDialString(input);
  return parseValidE164(dialString, country) ?? parseValidE164(dialString.replace(/^00/, '+'));
}

export function formatPhoneNumber(phoneE164) {
  return parsePhoneNumber(phoneE164)?.formatInternational() ?? phoneE164;
}

/** Returns the ISO country code of `phoneE164`, or undefined for a non-geographic number. */
export function getPhoneCountry(phoneE164) {
  return parsePhoneNumber(phoneE164)?.country;
}
