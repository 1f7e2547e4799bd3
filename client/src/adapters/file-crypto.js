import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
} from 'expo-crypto';

import { TAG_BYTES } from '../media/constants';

/** Native AES-256-GCM and SHA-256. A ciphertext ends with its tag. */
export const fileCrypto = {
  async encryptBytes(keyBytes, nonce, plaintext) {
    const key = await AESEncryptionKey.import(keyBytes);
    const sealed = await aesEncryptAsync(plaintext, key, { nonce: { bytes: nonce } });
    try {
      return await sealed.ciphertext({ includeTag: true });
    } finally {
      sealed.release();
    }
  },

  async decryptBytes(keyBytes, nonce, ciphertext) {
    const key = await AESEncryptionKey.import(keyBytes);
    const sealed = AESSealedData.fromParts(nonce, ciphertext, TAG_BYTES);
    try {
      // Android returns its whole output buffer, which a provider may size to include the tag.
      return (await aesDecryptAsync(sealed, key)).slice(0, ciphertext.length - TAG_BYTES);
    } finally {
      sealed.release();
    }
  },

  async hashBytes(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  },
};
