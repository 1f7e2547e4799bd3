/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param params `{ limit, before? }`, which select the page of transactions
 * @returns {Promise<Schemas['Credit']>}
 */
export async function fetchCredit(http, params) {
  return (await http.get('/credit', { params })).data;
}

/**
 * @param {Schemas['TopUpRequest']} body
 * @returns {Promise<Schemas['Transaction']>}
 */
export async function submitReceipt(http, body) {
  return (await http.post('/credit/topup', body)).data;
}
