// Estimates the sender's bytes for one item, with headers. `npm run bench -- group` checks it.
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { readAudience } from './addressing';
import { MAX_SESSION_AGE_MS } from './constants';
import { countOutboundSessions } from '../db/sessions';

// The frame that carries the copies, and the relay's ack.
const SEND_BYTES = 250;
// One envelope without its text, and its receipt.
const COPY_BYTES = 110;
const HANDSHAKE_BYTES = 170;
// Packet headers add to each byte of text.
const WIRE_BYTES_PER_TEXT_BYTE = 1.1;

/** Returns the conversation's `peerCount`, and the `handshakeCount` that a send needs first. */
export async function countRecipients(context, conversationId) {
  const { clock, database } = context;
  const { peerIds } = await readAudience(context, database, conversationId);
  const createdAfter = clock.now() - MAX_SESSION_AGE_MS;
  const sessionCount = await countOutboundSessions(database, peerIds, createdAfter);
  return { peerCount: peerIds.length, handshakeCount: peerIds.length - sessionCount };
}

/** @param text the item's variable content, such as a message's body or a reaction's emoji. */
export function estimateSendBytes({ peerCount, handshakeCount }, text) {
  const copyBytes = COPY_BYTES + utf8ToBytes(text).length * WIRE_BYTES_PER_TEXT_BYTE;
  return Math.round(SEND_BYTES + peerCount * copyBytes + handshakeCount * HANDSHAKE_BYTES);
}
