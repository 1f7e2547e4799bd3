// Noise_KK_25519_ChaChaPoly_SHA256 (https://noiseprotocol.org/noise.html):
//   -> s
//   <- s
//   ...
//   -> e, es, ss
//   <- e, ee, se
// Each step returns a new state, so a message that fails to authenticate changes nothing.
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { AuthenticationError } from './errors';
import { computeSharedSecret, KEY_LENGTH } from './keys';

const PROTOCOL_NAME = utf8ToBytes('Noise_KK_25519_ChaChaPoly_SHA256');
const TAG_LENGTH = 16;
// Each handshake key encrypts one payload, so its nonce is always zero.
const ZERO_NONCE = new Uint8Array(12);

function deriveTwoKeys(chainingKey, input) {
  const output = hkdf(sha256, input, chainingKey, undefined, 2 * KEY_LENGTH);
  return [output.slice(0, KEY_LENGTH), output.slice(KEY_LENGTH)];
}

function mixHash(state, data) {
  return { ...state, hash: sha256(concatBytes(state.hash, data)) };
}

function mixSharedSecret(state, keyPair, remotePublicKey) {
  const secret = computeSharedSecret(keyPair, remotePublicKey);
  const [chainingKey, cipherKey] = deriveTwoKeys(state.chainingKey, secret);
  return { ...state, chainingKey, cipherKey };
}

function createInitialState(prologue, initiatorKey, responderKey) {
  const state = { hash: PROTOCOL_NAME, chainingKey: PROTOCOL_NAME };
  return [prologue, initiatorKey, responderKey].reduce(mixHash, state);
}

function writeMessage(state, ephemeralKey, payload) {
  const ciphertext = chacha20poly1305(state.cipherKey, ZERO_NONCE, state.hash).encrypt(payload);
  return { state: mixHash(state, ciphertext), message: concatBytes(ephemeralKey, ciphertext) };
}

function readEphemeralKey(message) {
  if (message.length < KEY_LENGTH + TAG_LENGTH) {
    throw new AuthenticationError(`A handshake message of ${message.length} bytes is too short`);
  }
  return message.subarray(0, KEY_LENGTH);
}

function readPayload(state, message) {
  const ciphertext = message.subarray(KEY_LENGTH);
  try {
    const payload = chacha20poly1305(state.cipherKey, ZERO_NONCE, state.hash).decrypt(ciphertext);
    return { state: mixHash(state, ciphertext), payload };
  } catch (cause) {
    throw new AuthenticationError('The handshake message has an invalid tag', { cause });
  }
}

function splitKeys(state) {
  const [initiatorKey, responderKey] = deriveTwoKeys(state.chainingKey, new Uint8Array());
  return { initiatorKey, responderKey, handshakeHash: state.hash };
}

/** Returns the initiator's `message`, and the `handshake` that readResponse needs. */
export function writeInitiation({ prologue, localStatic, remoteStaticKey, ephemeral, payload }) {
  let state = createInitialState(prologue, localStatic.publicKey, remoteStaticKey);
  state = mixHash(state, ephemeral.publicKey);
  state = mixSharedSecret(state, ephemeral, remoteStaticKey);
  state = mixSharedSecret(state, localStatic, remoteStaticKey);
  const written = writeMessage(state, ephemeral.publicKey, payload);
  return {
    message: written.message,
    handshake: { state: written.state, localStatic, remoteStaticKey, ephemeral },
  };
}

/** Returns the initiation's `payload`, and the `handshake` that writeResponse needs. */
export function readInitiation({ prologue, localStatic, remoteStaticKey, message }) {
  const remoteEphemeralKey = readEphemeralKey(message);
  let state = createInitialState(prologue, remoteStaticKey, localStatic.publicKey);
  state = mixHash(state, remoteEphemeralKey);
  state = mixSharedSecret(state, localStatic, remoteEphemeralKey);
  state = mixSharedSecret(state, localStatic, remoteStaticKey);
  const read = readPayload(state, message);
  return {
    payload: read.payload,
    handshake: { state: read.state, remoteStaticKey, remoteEphemeralKey },
  };
}

/** Returns the responder's `message` and the session `keys`. */
export function writeResponse({ handshake, ephemeral, payload }) {
  let state = mixHash(handshake.state, ephemeral.publicKey);
  state = mixSharedSecret(state, ephemeral, handshake.remoteEphemeralKey);
  state = mixSharedSecret(state, ephemeral, handshake.remoteStaticKey);
  const written = writeMessage(state, ephemeral.publicKey, payload);
  return { message: written.message, keys: splitKeys(written.state) };
}

/** Returns the response's `payload` and the session `keys`. */
export function readResponse({ handshake, message }) {
  const remoteEphemeralKey = readEphemeralKey(message);
  let state = mixHash(handshake.state, remoteEphemeralKey);
  state = mixSharedSecret(state, handshake.ephemeral, remoteEphemeralKey);
  state = mixSharedSecret(state, handshake.localStatic, remoteEphemeralKey);
  const read = readPayload(state, message);
  return { payload: read.payload, keys: splitKeys(read.state) };
}
