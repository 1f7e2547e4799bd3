import { MAX_ENVELOPE_ITEM_BYTES, MAX_ENVELOPE_ITEM_COUNT } from './constants';
import { encodeItems } from './item-codec';
import { EnvelopeType } from '../crypto/envelope';
import { countOutboxItems, listOutboxHead } from '../db/outbox';

// The encoded sequence, kind and age that precede an item's content.
const ITEM_HEADER_BYTES = 5;

function selectRowsThatFit(rows) {
  let byteCount = 0;
  return rows.filter((row, index) => {
    byteCount += row.content.length + ITEM_HEADER_BYTES;
    return index === 0 || byteCount <= MAX_ENVELOPE_ITEM_BYTES;
  });
}

/** Returns whether the next envelope for `peerId`, whose PeerState is `peer`, is an initiation. */
export async function isHandshakeDue(tx, { sessions, peerId, peer }) {
  if (peer.needsHandshake) return true;
  return !(await sessions.hasUsableOutboundSession(tx, peerId, { isInCall: peer.isSessionInCall }));
}

/**
 * Returns `{ envelope, hasMessage, handshake? }` with an initiation or with the items at the head
 * of the outbox, or null if there is nothing to send to `peerId`.
 */
export async function buildNextEnvelope(tx, { sessions, peerId, peer, now }) {
  const { itemCount, messageCount } = await countOutboxItems(tx, peerId);
  if (itemCount === 0 && !peer.isCallRinging) return null;
  const hasMessage = messageCount > 0 || peer.isCallRinging;
  if (await isHandshakeDue(tx, { sessions, peerId, peer })) {
    return { ...(await sessions.createInitiation(tx, peerId)), hasMessage };
  }
  if (itemCount === 0) return null;
  const rows = selectRowsThatFit(await listOutboxHead(tx, peerId, MAX_ENVELOPE_ITEM_COUNT));
  const address = { peerId, direction: 'outbound', channel: 'stream' };
  const plaintext = encodeItems(rows, now);
  const envelope = await sessions.encryptEnvelope(tx, address, EnvelopeType.ITEMS, plaintext);
  return { envelope, hasMessage };
}
