import { ECHO_CONTACT, TEST_LOGINS } from '../test-logins';
import { isPermissionGranted, overrides } from './overrides';

export const addressBook = {
  hasPermission: async () => isPermissionGranted('contacts'),
  requestPermission: async () => isPermissionGranted('contacts'),
  listEntries: async () =>
    (overrides.addressBook ?? [ECHO_CONTACT, ...TEST_LOGINS]).map(({ displayName, phoneE164 }) => ({
      id: phoneE164,
      name: displayName,
      phoneNumbers: [phoneE164],
    })),
};
