import { MAX_ENTRIES_PER_EVENT } from './constants';
import { savePlaceholder } from './incoming-messages';
import { assertField, decodeItems, encodeReceipt, MalformedItemError } from './item-codec';
import { handleReply } from './replies';
import { EnvelopeType, getEnvelopeType, REJECT_ENVELOPE } from '../crypto/envelope';
import { excludeBlockedPeers, isPeerBlocked, wasSentWhileBlocked } from '../db/blocks';
import { StorageError } from '../db/database';
import { getInboundPosition, saveInboundPosition } from '../db/inbound-streams';
import { splitIntoBatches } from '../utils/arrays';
import { KeyedQueue } from '../utils/keyed-queue';

/**
 * Receives the relay's stream events, and answers every envelope with exactly one reply, unless
 * its sender is blocked.
 */
export class Inbox {
  #context;
  #itemHandlers = new Map();
  #kindsExemptFromBlocking = new Set();
  #peerQueue = new KeyedQueue();

  constructor(context) {
    const { connection, tasks } = context;
    this.#context = context;
    this.subscribeToPeerEvent('msg:send', (...args) => this.#answerEnvelope(...args));
    this.subscribeToPeerEvent('msg:read', (...args) => this.#answerEnvelope(...args));
    // These two drive this phone's own stream, which still carries group items to a blocked peer.
    this.#subscribeInOrder('msg:deliver', (...args) => handleReply(context, ...args));
    this.#subscribeInOrder('msg:request', (peerId) => context.outbox.resumePeer(peerId));
    connection.on('msg:pending', (peerIds) => tasks.run(() => this.requestEnvelopes(peerIds)));
  }

  /**
   * Sets `handler(context, tx, item)` for the items of `kind`. An item is
   * `{ peerId, sequence, kind, scope, fields, sentAt }`. If `handler` throws, its writes are
   * rolled back and the item leaves a placeholder.
   * Items sent while their peer was blocked are discarded, unless `isExemptFromBlocking`.
   */
  registerItemHandler(kind, handler, { isExemptFromBlocking = false } = {}) {
    this.#itemHandlers.set(kind, handler);
    if (isExemptFromBlocking) this.#kindsExemptFromBlocking.add(kind);
  }

  /** As #subscribeInOrder, but drops the events of blocked peers. */
  subscribeToPeerEvent(event, handler) {
    this.#subscribeInOrder(event, async (peerId, envelope) => {
      if (!(await isPeerBlocked(this.#context.database, peerId))) await handler(peerId, envelope);
    });
  }

  /** Calls `handler(peerId, envelope)` for the relay's `event`, after the peer's earlier events. */
  #subscribeInOrder(event, handler) {
    const { connection, tasks } = this.#context;
    connection.on(event, (peerId, envelope) => {
      tasks.run(() => this.#peerQueue.runTask(peerId, () => handler(peerId, envelope)));
    });
  }

  async requestEnvelopes(peerIds) {
    const { connection, database, directory, tasks } = this.#context;
    // A request that overtook a receipt would make the peer upload its envelope again.
    await this.#peerQueue.waitForTasks(peerIds);
    const unblockedIds = await excludeBlockedPeers(database, peerIds);
    for (const batch of splitIntoBatches(unblockedIds, MAX_ENTRIES_PER_EVENT)) {
      connection.sendEvent('msg:request', batch);
    }
    // A new peer's initiation will need their key, so the lookup overlaps the request.
    tasks.run(() => directory.fetchUnknownProfiles(unblockedIds));
  }

  async #answerEnvelope(peerId, envelope) {
    const { connection, database, tasks } = this.#context;
    let reply = null;
    try {
      if (getEnvelopeType(envelope) === EnvelopeType.INITIATION) {
        reply = await this.#acceptInitiation(peerId, envelope);
      } else if (getEnvelopeType(envelope) === EnvelopeType.ITEMS) {
        reply = await database.runInTransaction((tx) => this.#applyEnvelope(tx, peerId, envelope));
      }
    } catch (error) {
      tasks.reportError(error);
    }
    connection.sendEvent('msg:deliver', peerId, reply ?? REJECT_ENVELOPE);
  }

  async #acceptInitiation(peerId, envelope) {
    const { database, directory, handshakes, sessions } = this.#context;
    const acceptWithStoredKey = () =>
      handshakes.runStep(() =>
        database.runInTransaction((tx) => sessions.acceptInitiation(tx, peerId, envelope)),
      );
    const response = await acceptWithStoredKey();
    if (response) return response;
    await directory.refreshProfiles([peerId]);
    return acceptWithStoredKey();
  }

  /** Applies the new items of `envelope` and returns the receipt, or null if it is not authentic. */
  async #applyEnvelope(tx, peerId, envelope) {
    const { sessions, clock, visibility } = this.#context;
    const address = { peerId, direction: 'inbound', channel: 'stream' };
    const plaintext = await sessions.decryptEnvelope(tx, address, envelope);
    if (!plaintext) return null;
    const position = await getInboundPosition(tx, peerId);
    for (const item of decodeItems(plaintext, clock.now())) {
      if (item.sequence <= position.lastAppliedSequence) continue;
      await this.applyItem(tx, { ...item, peerId });
      position.lastAppliedSequence = item.sequence;
      if (visibility.isConversationVisible(peerId)) position.lastReadSequence = item.sequence;
    }
    await saveInboundPosition(tx, position);
    return sessions.encryptEnvelope(tx, address, EnvelopeType.RECEIPT, encodeReceipt(position));
  }

  /** Passes `item` to the handler of its kind. Groups call this again for an item that they held. */
  async applyItem(tx, item) {
    const isExempt = this.#kindsExemptFromBlocking.has(item.kind);
    if (!isExempt && (await wasSentWhileBlocked(tx, item, this.#context.clock.now()))) return;
    try {
      const handler = this.#itemHandlers.get(item.kind);
      assertField(handler, 'kind');
      await tx.runInSavepoint(() => handler(this.#context, tx, item));
    } catch (error) {
      if (error instanceof StorageError) throw error;
      if (!(error instanceof MalformedItemError)) this.#context.tasks.reportError(error);
      await savePlaceholder(this.#context, tx, item);
    }
  }
}
