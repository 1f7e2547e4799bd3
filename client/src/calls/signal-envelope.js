// Signals in both directions use the 'call' channel of the caller's outbound session.
import { decodeSignal, encodeSignal } from './signal-codec';
import { EnvelopeType, getEnvelopeType } from '../crypto/envelope';

// The kinds that a phone may receive, by the direction of its call.
const RECEIVED_KINDS = { in: ['offer', 'end'], out: ['ringing', 'answer', 'end'] };

function getSessionAddress({ peerId, direction }) {
  return { peerId, direction: direction === 'out' ? 'outbound' : 'inbound', channel: 'call' };
}

/**
 * Encrypts `signal` and emits it as the relay's `event`. Does nothing without a session.
 * @param call `{ peerId, direction }`
 */
export async function sendSignal({ connection, database, sessions }, call, event, signal) {
  const envelope = await database.runInTransaction((tx) =>
    sessions.encryptEnvelope(
      tx,
      getSessionAddress(call),
      EnvelopeType.SIGNAL,
      encodeSignal(signal),
    ),
  );
  if (envelope) connection.sendEvent(event, call.peerId, envelope);
}

/** Returns the signal with its call's `peerId` and `direction`, or null if it is not authentic. */
export async function openSignal({ database, sessions }, peerId, envelope) {
  if (getEnvelopeType(envelope) !== EnvelopeType.SIGNAL) return null;
  return database.runInTransaction(async (tx) => {
    for (const [direction, kinds] of Object.entries(RECEIVED_KINDS)) {
      const address = getSessionAddress({ peerId, direction });
      const plaintext = await sessions.decryptEnvelope(tx, address, envelope);
      const signal = plaintext && decodeSignal(plaintext);
      if (kinds.includes(signal?.kind)) return { ...signal, peerId, direction };
    }
    return null;
  });
}
