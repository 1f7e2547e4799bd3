import { AckTracker } from './ack-tracker';
import { MAX_ENTRIES_PER_EVENT, REPLY_TIMEOUT_MS } from './constants';
import { abandonOutbox, advanceDeliveries, failDeliveries } from './delivery-status';
import { createPendingBatch, EnvelopeBatcher } from './envelope-batcher';
import { encodeItemContent } from './item-codec';
import { buildNextEnvelope } from './next-envelope';
import { PeerState } from './peer-state';
import { listUnknownUserIds, markContactDeleted } from '../db/contacts';
import { allocateSequence } from '../db/outbound-streams';
import { insertOutboxItem, listOutboxPeers } from '../db/outbox';
import { splitIntoBatches } from '../utils/arrays';
import { getBackoffMs } from '../utils/backoff';
import { yieldToEventLoop } from '../utils/clock';

/**
 * The sending half of every stream: one envelope per peer, then a wait for its reply. Data is
 * lost only when a socket closes, so recovery follows reconnects and no timer resends a payload.
 */
export class Outbox {
  #context;
  #acks;
  #peers = new Map();
  #readyPeerIds = new Set();
  #isDraining = false;

  constructor(context) {
    const { connection, tasks } = context;
    this.#context = context;
    this.#acks = new AckTracker(context);
    this.#acks.on('exhausted', () => tasks.run(() => this.#failQueuedMessages()));
    connection.on('connect', () => tasks.run(() => this.#announceAllPeers()));
    connection.on('disconnect', () => this.#clearAwaitedReplies());
  }

  /**
   * Appends `item` to the stream of `peerId` and returns its sequence.
   * @param item `{ kind, conversationId, scope?, fields, messageId?, targetMessageId?, createdAt? }`
   */
  async enqueueItem(tx, peerId, { scope = null, fields, ...item }) {
    const sequence = await allocateSequence(tx, peerId);
    const content = encodeItemContent(scope, fields);
    const queuedAt = this.#context.clock.now();
    const createdAt = item.createdAt ?? queuedAt;
    await insertOutboxItem(tx, { ...item, peerId, sequence, content, createdAt, queuedAt });
    tx.afterCommit(() => {
      if (item.messageId) this.#handleMessageBehindEnvelope(peerId);
      this.#scheduleSend(peerId);
    });
    return sequence;
  }

  getPeerState(peerId) {
    if (!this.#peers.has(peerId)) this.#peers.set(peerId, new PeerState(this.#context.clock));
    return this.#peers.get(peerId);
  }

  /** Ends the wait for a reply from `peerId`, and sends its next envelope if there is one. */
  resumePeer(peerId) {
    this.getPeerState(peerId).awaitedReply = null;
    this.#scheduleSend(peerId);
  }

  /** Resumes `peerId` after a backoff, following a failed key lookup or database write. */
  resumePeerAfterError(peerId, error) {
    const peer = this.getPeerState(peerId);
    peer.errorCount += 1;
    if (this.#context.connection.isConnected) {
      peer.startTimer('error', getBackoffMs(peer.errorCount), () => this.resumePeer(peerId));
    }
    this.#context.tasks.reportError(error);
  }

  cancelTimers() {
    for (const peer of this.#peers.values()) peer.resetFailures();
  }

  #scheduleSend(peerId) {
    this.#readyPeerIds.add(peerId);
    if (this.#isDraining) return;
    this.#isDraining = true;
    this.#context.tasks.run(async () => {
      while (this.#readyPeerIds.size > 0) await this.#sendToReadyPeers();
      this.#isDraining = false;
    });
  }

  #canSend(peerId) {
    return this.#context.connection.isConnected && !this.getPeerState(peerId).awaitedReply;
  }

  async #sendToReadyPeers() {
    const { database, tasks } = this.#context;
    const peerIds = [...this.#readyPeerIds].filter((peerId) => this.#canSend(peerId));
    this.#readyPeerIds.clear();
    if (peerIds.length === 0) return;
    try {
      const keylessPeerIds = await listUnknownUserIds(database, peerIds);
      if (keylessPeerIds.length > 0) tasks.run(() => this.#fetchKeys(keylessPeerIds));
      const batcher = new EnvelopeBatcher((batch) => this.#sendBatch(batch));
      for (const peerId of peerIds) {
        if (keylessPeerIds.includes(peerId) || !this.#canSend(peerId)) continue;
        const entry = await this.#buildEntry(peerId);
        if (entry) await batcher.addEntry(entry);
      }
      await batcher.flush();
    } catch (error) {
      for (const peerId of peerIds) this.resumePeerAfterError(peerId, error);
    }
  }

  async #buildEntry(peerId) {
    const { database, sessions, clock } = this.#context;
    const peer = this.getPeerState(peerId);
    const next = await database.runInTransaction((tx) =>
      buildNextEnvelope(tx, { sessions, peerId, peer, now: clock.now() }),
    );
    if (!next || !this.#canSend(peerId)) return null;
    const shouldPush = this.#startAwaitingReply(peerId, next.hasMessage);
    if (next.handshake) {
      peer.handshake = next.handshake;
      // An initiation takes about 60 ms on Hermes, and a group needs up to 255.
      await yieldToEventLoop(clock);
    }
    return { peerId, envelope: next.envelope, hasMessage: next.hasMessage, shouldPush };
  }

  /** Returns `shouldPush`. A background phone never pushes, or two would wake each other forever. */
  #startAwaitingReply(peerId, hasMessage) {
    const { clock, visibility } = this.#context;
    const hasRequestedPush = hasMessage && visibility.isForeground;
    const awaitedReply = { startedAt: clock.now(), hasRequestedPush, isAcked: false };
    this.getPeerState(peerId).awaitedReply = awaitedReply;
    return hasRequestedPush;
  }

  async #sendBatch(batch) {
    const { connection, tasks } = this.#context;
    await this.#acks.waitForCapacity(batch.byteCount);
    if (!connection.isConnected) return;
    const peerIds = batch.entries.map(([peerId]) => peerId);
    const onAck = (unknownIds) => tasks.run(() => this.#handleAck(peerIds, unknownIds));
    this.#acks.sendEntries({ ...batch, onAck });
  }

  async #handleAck(peerIds, unknownIds) {
    for (const peerId of peerIds) {
      const { awaitedReply } = this.getPeerState(peerId);
      if (awaitedReply) awaitedReply.isAcked = true;
    }
    await this.#context.database.runInTransaction(async (tx) => {
      for (const peerId of peerIds) {
        if (unknownIds.includes(peerId)) await this.#abandonDeletedAccount(tx, peerId);
        else await advanceDeliveries(tx, { peerId }, 'sent');
      }
    });
  }

  /** A message behind an acknowledged envelope counts as sent, and may still need its push. */
  #handleMessageBehindEnvelope(peerId) {
    const { connection, database, clock, tasks, visibility } = this.#context;
    const peer = this.getPeerState(peerId);
    const { awaitedReply } = peer;
    if (!awaitedReply) return;
    // This message emits nothing, and a dead socket would lose the peer's request.
    connection.probeIdleSocket();
    if (awaitedReply.isAcked) {
      tasks.run(() => database.runInTransaction((tx) => advanceDeliveries(tx, { peerId }, 'sent')));
    }
    if (awaitedReply.hasRequestedPush || !visibility.isForeground) return;
    const elapsedMs = Math.abs(clock.now() - awaitedReply.startedAt);
    peer.startTimer('push', Math.max(0, REPLY_TIMEOUT_MS - elapsedMs), () => {
      if (peer.awaitedReply !== awaitedReply) return;
      awaitedReply.hasRequestedPush = true;
      tasks.run(() => this.#sendBatch(createPendingBatch([[peerId, true]])));
    });
  }

  async #announceAllPeers() {
    this.#clearAwaitedReplies();
    const peers = await listOutboxPeers(this.#context.database);
    const entries = peers
      .filter(({ peerId }) => this.#canSend(peerId))
      .map(({ peerId, messageCount }) => [
        peerId,
        this.#startAwaitingReply(peerId, messageCount > 0),
      ]);
    for (const batch of splitIntoBatches(entries, MAX_ENTRIES_PER_EVENT)) {
      await this.#sendBatch(createPendingBatch(batch));
    }
  }

  #clearAwaitedReplies() {
    for (const peer of this.#peers.values()) peer.awaitedReply = null;
  }

  async #fetchKeys(peerIds) {
    const { database, directory } = this.#context;
    try {
      await directory.refreshProfiles(peerIds);
      const deletedIds = await listUnknownUserIds(database, peerIds);
      await database.runInTransaction(async (tx) => {
        for (const peerId of deletedIds) await this.#abandonDeletedAccount(tx, peerId);
      });
      for (const peerId of peerIds) {
        if (!deletedIds.includes(peerId)) this.#scheduleSend(peerId);
      }
    } catch (error) {
      for (const peerId of peerIds) this.resumePeerAfterError(peerId, error);
    }
  }

  async #abandonDeletedAccount(tx, peerId) {
    await abandonOutbox(tx, peerId, 'accountDeleted');
    await markContactDeleted(tx, peerId);
    tx.afterCommit(() => {
      this.getPeerState(peerId).awaitedReply = null;
      this.#context.events.emit('accountDeleted', peerId);
    });
  }

  #failQueuedMessages() {
    return this.#context.database.runInTransaction(async (tx) => {
      for (const { peerId } of await listOutboxPeers(tx)) {
        await failDeliveries(tx, { peerId, failureReason: 'noConnection', statuses: ['queued'] });
      }
    });
  }
}
