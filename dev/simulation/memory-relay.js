import { REPLY_TIMEOUT_MS } from '../../client/src/messaging/constants';

/** The relay's rules on a virtual clock. server/pipit/relay/delivery.py is the real one. */
export class MemoryRelay {
  /** Every event that reached the relay, as `{ userId, event, args }`. */
  receivedEvents = [];
  /** Every event that the relay emitted, in the same form. */
  emittedEvents = [];
  pushedUserIds = [];
  /** An optional callback that receives the user id of each push. */
  onPush = null;
  #clock;
  #users;
  #sockets = new Map();
  #hints = new Map();
  #replyTimers = new Map();

  constructor({ clock, users }) {
    this.#clock = clock;
    this.#users = users;
  }

  registerSocket(userId, socket) {
    this.disconnectUser(userId);
    this.#sockets.set(userId, socket);
    const peerIds = [...this.#getHints(userId)];
    if (peerIds.length > 0) this.emitToUser(userId, 'msg:pending', peerIds);
    for (const [pair, timers] of this.#replyTimers) {
      while (pair.endsWith(userId) && timers.length > 0) timers[0].handleTimeout();
    }
  }

  unregisterSocket(userId, socket) {
    if (this.#sockets.get(userId) === socket) this.#sockets.delete(userId);
  }

  disconnectUser(userId) {
    this.#sockets.get(userId)?.closeFromServer();
  }

  emitToUser(userId, event, ...args) {
    const socket = this.#sockets.get(userId);
    if (!socket) return false;
    this.emittedEvents.push({ userId, event, args });
    socket.deliverEvent(event, args);
    return true;
  }

  /** Handles a phone's event, and returns the unknown recipient ids for its ack. */
  handleEvent(userId, event, args) {
    this.receivedEvents.push({ userId, event, args });
    switch (event) {
      case 'msg:send':
      case 'msg:read':
        return this.#forwardEnvelopes(event, userId, args[0]);
      case 'call:offer':
        return this.#forwardEnvelopes(event, userId, [[...args, true]]);
      case 'msg:pending':
        for (const [peerId, shouldPush] of args[0]) this.#storeHint(userId, peerId, shouldPush);
        return this.#listUnknownIds(args[0]);
      case 'msg:request':
        for (const peerId of args[0]) this.#forwardRequest(userId, peerId);
        return [];
      default: {
        const [peerId, envelope] = args;
        if (event === 'msg:deliver') this.#removeOldestTimer(peerId, userId);
        this.emitToUser(peerId, event, userId, envelope);
        return [];
      }
    }
  }

  #forwardEnvelopes(event, senderId, entries) {
    for (const [recipientId, envelope, shouldPush] of entries) {
      if (this.emitToUser(recipientId, event, senderId, envelope)) {
        const handleTimeout = () => {
          this.#removeOldestTimer(senderId, recipientId);
          this.#storeHint(senderId, recipientId, shouldPush);
        };
        const handle = this.#clock.setTimeout(handleTimeout, REPLY_TIMEOUT_MS);
        this.#getTimers(senderId, recipientId).push({ handle, handleTimeout });
      } else {
        this.#storeHint(senderId, recipientId, shouldPush);
      }
    }
    return this.#listUnknownIds(entries);
  }

  #forwardRequest(requesterId, peerId) {
    this.#getHints(requesterId).delete(peerId);
    if (!this.emitToUser(peerId, 'msg:request', requesterId)) this.#sendPush(peerId);
  }

  #storeHint(senderId, recipientId, shouldPush) {
    this.#getHints(recipientId).add(senderId);
    this.emitToUser(recipientId, 'msg:pending', [senderId]);
    if (shouldPush) this.#sendPush(recipientId);
  }

  #sendPush(userId) {
    this.pushedUserIds.push(userId);
    this.onPush?.(userId);
  }

  #listUnknownIds(entries) {
    return entries.map(([userId]) => userId).filter((userId) => !this.#users.has(userId));
  }

  #getHints(userId) {
    if (!this.#hints.has(userId)) this.#hints.set(userId, new Set());
    return this.#hints.get(userId);
  }

  #removeOldestTimer(senderId, recipientId) {
    this.#clock.clearTimeout(this.#getTimers(senderId, recipientId).shift()?.handle);
  }

  #getTimers(senderId, recipientId) {
    const pair = senderId + recipientId;
    if (!this.#replyTimers.has(pair)) this.#replyTimers.set(pair, []);
    return this.#replyTimers.get(pair);
  }
}
