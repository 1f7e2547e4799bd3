import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { AuthenticationError } from './errors';

// Bounds the hashing that an unauthenticated counter can cause.
export const MAX_COUNTER_GAP = 1000;

const MESSAGE_KEY_LABEL = Uint8Array.of(1);
const CHAIN_KEY_LABEL = Uint8Array.of(2);

/** Returns `{ key, counter }`. Each `channel` name gives an independent chain. */
export function createChain(sessionKey, channel) {
  return { key: hmac(sha256, sessionKey, utf8ToBytes(channel)), counter: 0 };
}

/** Returns the `messageKey` for `counter`, and a `chain` that can derive only later keys. */
export function advanceChain(chain, counter) {
  const gap = counter - chain.counter;
  if (gap < 1 || gap > MAX_COUNTER_GAP) {
    throw new AuthenticationError(`counter ${counter} cannot follow ${chain.counter}`);
  }
  let { key } = chain;
  for (let step = 1; step < gap; step += 1) key = hmac(sha256, key, CHAIN_KEY_LABEL);
  return {
    messageKey: hmac(sha256, key, MESSAGE_KEY_LABEL),
    chain: { key: hmac(sha256, key, CHAIN_KEY_LABEL), counter },
  };
}
