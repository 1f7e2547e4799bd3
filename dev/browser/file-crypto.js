async function runAesGcm(operation, keyBytes, nonce, bytes) {
  const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, [operation]);
  return new Uint8Array(await crypto.subtle[operation]({ name: 'AES-GCM', iv: nonce }, key, bytes));
}

export const fileCrypto = {
  encryptBytes: (...args) => runAesGcm('encrypt', ...args),
  decryptBytes: (...args) => runAesGcm('decrypt', ...args),
  hashBytes: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
};
