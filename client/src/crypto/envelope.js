// An envelope is a type byte and a body. A sealed body is a 16-bit counter and a secretbox.
import { concatBytes } from '@noble/hashes/utils.js';
import nacl from 'tweetnacl';

import { AuthenticationError } from './errors';
import { advanceChain } from './key-chain';

export const EnvelopeType = {
  INITIATION: 1,
  RESPONSE: 2,
  ITEMS: 3,
  RECEIPT: 4,
  REJECT: 5,
  SIGNAL: 6,
};

export const REJECT_ENVELOPE = Uint8Array.of(EnvelopeType.REJECT);

const HEADER_LENGTH = 3;
const MAX_COUNTER = 0xffff;

// The header is the nonce, which authenticates the type and the counter.
function createNonce(header) {
  const nonce = new Uint8Array(nacl.secretbox.nonceLength);
  nonce.set(header);
  return nonce;
}

export function getEnvelopeType(envelope) {
  return envelope[0];
}

export function getEnvelopeBody(envelope) {
  return envelope.subarray(1);
}

export function createEnvelope(type, body) {
  return concatBytes(Uint8Array.of(type), body);
}

/** Returns the `envelope`, and the `chain` to commit before it is emitted. */
export function sealEnvelope(sendChain, type, plaintext) {
  const counter = sendChain.counter + 1;
  if (counter > MAX_COUNTER) throw new RangeError(`counter ${counter} exceeds ${MAX_COUNTER}`);
  const { messageKey, chain } = advanceChain(sendChain, counter);
  const header = Uint8Array.of(type, counter >> 8, counter & 0xff);
  const ciphertext = nacl.secretbox(plaintext, createNonce(header), messageKey);
  return { envelope: concatBytes(header, ciphertext), chain };
}

/** Returns the `plaintext` and the advanced `chain`, or throws an AuthenticationError. */
export function openEnvelope(receiveChain, envelope) {
  const header = envelope.subarray(0, HEADER_LENGTH);
  const { messageKey, chain } = advanceChain(receiveChain, (header[1] << 8) | header[2]);
  const ciphertext = envelope.subarray(HEADER_LENGTH);
  const plaintext = nacl.secretbox.open(ciphertext, createNonce(header), messageKey);
  if (!plaintext) throw new AuthenticationError(`Envelope ${chain.counter} has an invalid tag`);
  return { plaintext, chain };
}
