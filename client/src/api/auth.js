/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['CodeRequest']} body */
export async function requestCode(http, body) {
  await http.post('/auth/code', body);
}

/**
 * @param {Schemas['VerifyRequest']} body
 * @returns {Promise<Schemas['VerifyResponse']>}
 */
export async function verifyCode(http, body) {
  return (await http.post('/auth/verify', body)).data;
}

/** @returns {Promise<Schemas['TokenResponse']>} */
export async function renewToken(http) {
  return (await http.post('/auth/renew')).data;
}

export async function revokeToken(http, timeoutMs) {
  await http.post('/auth/sign-out', undefined, { timeout: timeoutMs });
}
