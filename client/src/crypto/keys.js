import nacl from 'tweetnacl';

import { AuthenticationError } from './errors';

export const KEY_LENGTH = 32;

/** Returns a new X25519 `{ publicKey, secretKey }`. */
export function generateKeyPair() {
  return nacl.box.keyPair();
}

export function restoreKeyPair(secretKey) {
  return nacl.box.keyPair.fromSecretKey(secretKey);
}

export function computeSharedSecret(keyPair, remotePublicKey) {
  const secret = nacl.scalarMult(keyPair.secretKey, remotePublicKey);
  if (secret.every((byte) => byte === 0)) {
    throw new AuthenticationError('remotePublicKey is a low-order point');
  }
  return secret;
}
