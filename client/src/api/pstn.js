/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['RateResponse']>} */
export async function fetchRate(http, phoneE164) {
  return (await http.get('/rates', { params: { prefix: phoneE164.slice(1) } })).data;
}

/**
 * @param {Schemas['DialRequest']} body
 * @returns {Promise<Schemas['CallStatus']>}
 */
export async function dialNumber(http, body) {
  return (await http.post('/pstn/dial', body)).data;
}

/** @returns {Promise<Schemas['CallStatus']>} */
export async function fetchCallStatus(http, callId) {
  return (await http.get(`/pstn/calls/${callId}`)).data;
}

/** @returns {Promise<Schemas['CallStatus']>} */
export async function hangUpCall(http, callId) {
  return (await http.post(`/pstn/calls/${callId}/hangup`)).data;
}

export async function sendTones(http, callId, tones) {
  await http.post(`/pstn/calls/${callId}/dtmf`, { tones });
}
