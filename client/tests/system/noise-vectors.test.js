import { readFileSync } from 'node:fs';

import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import {
  readInitiation,
  readResponse,
  writeInitiation,
  writeResponse,
} from '../../src/crypto/handshake';
import { restoreKeyPair } from '../../src/crypto/keys';

function loadVector() {
  const vectorsPath = process.env.NOISE_VECTORS_PATH;
  if (!vectorsPath) throw new Error('Set NOISE_VECTORS_PATH to the vector file of cacophony');
  const { vectors } = JSON.parse(readFileSync(vectorsPath, 'utf8'));
  return vectors.find((vector) => vector.protocol_name === 'Noise_KK_25519_ChaChaPoly_SHA256');
}

function encryptTransportMessages({ initiatorKey, responderKey }, payloads) {
  return payloads.map((payload, index) => {
    const nonce = new Uint8Array(12).with(4, Math.floor(index / 2));
    return chacha20poly1305(index % 2 === 0 ? initiatorKey : responderKey, nonce).encrypt(payload);
  });
}

test('the handshake reproduces the public Noise KK vector', () => {
  const vector = loadVector();
  const readKeyPair = (name) => restoreKeyPair(hexToBytes(vector[name]));
  const [initiator, responder] = [readKeyPair('init_static'), readKeyPair('resp_static')];
  const payloads = vector.messages.map((message) => hexToBytes(message.payload));

  const initiation = writeInitiation({
    prologue: hexToBytes(vector.init_prologue),
    localStatic: initiator,
    remoteStaticKey: responder.publicKey,
    ephemeral: readKeyPair('init_ephemeral'),
    payload: payloads[0],
  });
  const { handshake } = readInitiation({
    prologue: hexToBytes(vector.resp_prologue),
    localStatic: responder,
    remoteStaticKey: initiator.publicKey,
    message: initiation.message,
  });
  const response = writeResponse({
    handshake,
    ephemeral: readKeyPair('resp_ephemeral'),
    payload: payloads[1],
  });
  const { keys } = readResponse({ handshake: initiation.handshake, message: response.message });

  const messages = [
    initiation.message,
    response.message,
    ...encryptTransportMessages(keys, payloads.slice(2)),
  ];
  expect(messages.map(bytesToHex)).toEqual(vector.messages.map((message) => message.ciphertext));
  expect(bytesToHex(keys.handshakeHash)).toBe(vector.handshake_hash);
});
