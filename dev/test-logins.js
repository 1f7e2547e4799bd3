// Numbers from 555-0100 to 555-0199 are reserved for fiction.
export const TEST_LOGINS = [
  { displayName: 'Amara Sample', phoneE164: '+12025550117' },
  { displayName: 'Ben Example', phoneE164: '+12025550128' },
  { displayName: 'Chloe Demo', phoneE164: '+12025550163' },
];

export const ECHO_CONTACT = { displayName: 'Echo', phoneE164: '+12025550100' };
