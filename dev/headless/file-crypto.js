import { createCipheriv, createDecipheriv, createHash } from 'node:crypto';

import { TAG_BYTES } from '../../client/src/media/constants';

const ALGORITHM = 'aes-256-gcm';

/** Unlike Web Crypto, these need no worker thread, so they keep pace with a virtual clock. */
export const fileCrypto = {
  async encryptBytes(key, nonce, plaintext) {
    const cipher = createCipheriv(ALGORITHM, key, nonce);
    return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },

  async decryptBytes(key, nonce, ciphertext) {
    const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
    const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTES));
    decipher.final();
    return plaintext;
  },

  hashBytes: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
};
