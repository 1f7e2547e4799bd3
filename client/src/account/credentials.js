import { base64 } from '@scure/base';

import { restoreKeyPair } from '../crypto/keys';

const SECRET_KEY_ENTRY = 'identitySecretKey';
const AUTHORIZATION_ENTRY = 'authorization';

export async function loadKeyPair(secureStore) {
  const secretKey = await secureStore.getItem(SECRET_KEY_ENTRY);
  return secretKey && restoreKeyPair(base64.decode(secretKey));
}

export function saveKeyPair(secureStore, keyPair) {
  return secureStore.setItem(SECRET_KEY_ENTRY, base64.encode(keyPair.secretKey));
}

/** Returns `{ token, issuedAt, pushToken? }`, `{ refusalCode }` for a refused token, or `{}`. */
export async function loadAuthorization(secureStore) {
  return JSON.parse((await secureStore.getItem(AUTHORIZATION_ENTRY)) ?? '{}');
}

export function saveAuthorization(secureStore, authorization) {
  return secureStore.setItem(AUTHORIZATION_ENTRY, JSON.stringify(authorization));
}

export async function deleteCredentials(secureStore) {
  // The key goes first: its absence makes the next start finish an interrupted erasure.
  await secureStore.removeItem(SECRET_KEY_ENTRY);
  await secureStore.removeItem(AUTHORIZATION_ENTRY);
}
