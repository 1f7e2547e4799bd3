import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64url } from '@scure/base';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Keeps a URL under 4 KB.
export const MAX_KEYS_PER_REQUEST = 400;

const PHONE_HASH_LENGTH = 6;

function hashPhoneNumber(phoneE164) {
  return base64url.encode(sha256(utf8ToBytes(phoneE164)).subarray(0, PHONE_HASH_LENGTH));
}

/** @returns {Promise<Schemas['Profile'][]>} */
export async function lookUpUsers(http, phoneNumbers) {
  const params = { hashes: phoneNumbers.map(hashPhoneNumber).join('') };
  const { data: profiles } = await http.get('/users/lookup', { params });
  // The truncated hashes can collide.
  return profiles.filter((profile) => phoneNumbers.includes(profile.phoneE164));
}

/** @returns {Promise<Schemas['Profile'][]>} */
export async function fetchProfiles(http, userIds) {
  return (await http.get('/users', { params: { ids: userIds.join('') } })).data;
}

/**
 * @param {Schemas['ProfileUpdate']} body
 * @returns {Promise<Schemas['Profile']>}
 */
export async function updateProfile(http, body) {
  return (await http.patch('/users/me', body)).data;
}

/** @param {Schemas['PushTokenUpdate']} body */
export async function updatePushToken(http, body) {
  await http.put('/users/me/push-token', body);
}

export async function uploadAvatar(http, image) {
  // axios sends a view's whole backing buffer, so copy the view.
  const body = new Uint8Array(image).buffer;
  await http.put('/users/me/avatar', body, { headers: { 'Content-Type': 'image/webp' } });
}

export async function deleteAvatar(http) {
  await http.delete('/users/me/avatar');
}

export async function downloadAvatar(http, userId) {
  const path = `/users/${encodeURIComponent(userId)}/avatar`;
  return new Uint8Array((await http.get(path, { responseType: 'arraybuffer' })).data);
}

export async function deleteOwnAccount(http) {
  await http.delete('/users/me');
}
