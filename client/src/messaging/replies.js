// Handles a peer's reply to one of this phone's envelopes.
import { MAX_REJECT_COUNT } from './constants';
import { applyReceipt, failDeliveries } from './delivery-status';
import { decodeReceipt } from './item-codec';
import { EnvelopeType, getEnvelopeType } from '../crypto/envelope';
import { getBackoffMs } from '../utils/backoff';

async function handleResponse(context, peerId, envelope) {
  const { database, events, handshakes, outbox, sessions } = context;
  const peer = outbox.getPeerState(peerId);
  const { handshake } = peer;
  if (!handshake) return;
  const isAccepted = await handshakes.runStep(() =>
    database.runInTransaction((tx) => sessions.acceptResponse(tx, peerId, handshake, envelope)),
  );
  if (!isAccepted) return;
  // Accepting a replay of this response would restart the chains and reuse their keys.
  if (peer.handshake === handshake) peer.handshake = null;
  peer.needsHandshake = false;
  outbox.resumePeer(peerId);
  events.emit('sessionEstablished', peerId);
}

async function handleReceipt({ database, sessions, outbox }, peerId, envelope) {
  await database.runInTransaction(async (tx) => {
    const address = { peerId, direction: 'outbound', channel: 'stream' };
    const plaintext = await sessions.decryptEnvelope(tx, address, envelope);
    const receipt = plaintext && decodeReceipt(plaintext);
    if (!receipt) return;
    await applyReceipt(tx, peerId, receipt);
    tx.afterCommit(() => {
      outbox.getPeerState(peerId).resetFailures();
      outbox.resumePeer(peerId);
    });
  });
}

async function handleReject({ database, directory, outbox, tasks }, peerId) {
  const peer = outbox.getPeerState(peerId);
  // A reject is not authenticated, so it counts only once per envelope.
  if (!peer.awaitedReply || peer.hasTimer('reject')) return;
  peer.rejectCount += 1;
  peer.needsHandshake = true;
  if (peer.rejectCount >= MAX_REJECT_COUNT) {
    await database.runInTransaction((tx) =>
      failDeliveries(tx, { peerId, failureReason: 'rejected' }),
    );
    peer.rejectCount = 0;
    peer.awaitedReply = null;
    return;
  }
  peer.startTimer('reject', getBackoffMs(peer.rejectCount), () => outbox.resumePeer(peerId));
  tasks.run(() => directory.refreshProfiles([peerId]));
}

const REPLY_HANDLERS = {
  [EnvelopeType.RESPONSE]: handleResponse,
  [EnvelopeType.RECEIPT]: handleReceipt,
  [EnvelopeType.REJECT]: handleReject,
};

export async function handleReply(context, peerId, envelope) {
  try {
    await REPLY_HANDLERS[getEnvelopeType(envelope)]?.(context, peerId, envelope);
  } catch (error) {
    context.outbox.resumePeerAfterError(peerId, error);
  }
}
