import { base64 } from '@scure/base';

import { computeSafetyNumber } from '../crypto/safety-number';

export function getSafetyNumber(identity, contact) {
  return computeSafetyNumber(
    { ...identity, publicKey: identity.keyPair.publicKey },
    { ...contact, publicKey: base64.decode(contact.publicIdentityKey) },
  );
}
