export function insertOutboxItem(db, item) {
  const { peerId, sequence, kind, content, conversationId, messageId = null } = item;
  const { targetMessageId = null, createdAt, queuedAt = createdAt } = item;
  return db.run(
    `INSERT INTO outbox (peerId, sequence, kind, content, conversationId, messageId,
       targetMessageId, createdAt, queuedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      peerId,
      sequence,
      kind,
      content,
      conversationId,
      messageId,
      targetMessageId,
      createdAt,
      queuedAt,
    ],
  );
}

export function listOutboxHead(db, peerId, limit) {
  return db.getAll('SELECT * FROM outbox WHERE peerId = ? ORDER BY sequence LIMIT ?', [
    peerId,
    limit,
  ]);
}

/** Returns `{ peerId, messageCount }` for each peer whose outbox is not empty. */
export function listOutboxPeers(db) {
  return db.getAll('SELECT peerId, COUNT(messageId) AS messageCount FROM outbox GROUP BY peerId');
}

/** Returns `{ itemCount, messageCount }` for the outbox of `peerId`. */
export function countOutboxItems(db, peerId) {
  return db.getFirst(
    'SELECT COUNT(*) AS itemCount, COUNT(messageId) AS messageCount FROM outbox WHERE peerId = ?',
    [peerId],
  );
}

export function listOutboxItemsOfConversation(db, { peerId, conversationId, exceptKinds }) {
  return db.getAll(
    `SELECT peerId, sequence, messageId FROM outbox
     WHERE peerId = ? AND conversationId = ? AND kind NOT IN (SELECT value FROM json_each(?))`,
    [peerId, conversationId, JSON.stringify(exceptKinds)],
  );
}

export function listGroupItemsQueuedBefore(db, time, exceptKinds) {
  return db.getAll(
    `SELECT peerId, sequence, messageId FROM outbox
     WHERE queuedAt < ? AND conversationId IN (SELECT id FROM groupStates)
       AND kind NOT IN (SELECT value FROM json_each(?))`,
    [time, JSON.stringify(exceptKinds)],
  );
}

export function deleteOutboxItem(db, peerId, sequence) {
  return db.run('DELETE FROM outbox WHERE peerId = ? AND sequence = ?', [peerId, sequence]);
}

export function deleteOutboxItems(db, peerId, maxSequence = Number.MAX_SAFE_INTEGER) {
  return db.run('DELETE FROM outbox WHERE peerId = ? AND sequence <= ?', [peerId, maxSequence]);
}

export function deleteOutboxMessage(db, peerId, messageId) {
  return db.run('DELETE FROM outbox WHERE messageId = ? AND peerId = ?', [messageId, peerId]);
}

export function deleteOutboxItemsByTarget(db, { targetMessageId, kind }) {
  return db.run('DELETE FROM outbox WHERE targetMessageId = ? AND kind = ?', [
    targetMessageId,
    kind,
  ]);
}

export function deleteOutboxItemsOfKind(db, { peerId, conversationId, kind }) {
  return db.run('DELETE FROM outbox WHERE peerId = ? AND conversationId = ? AND kind = ?', [
    peerId,
    conversationId,
    kind,
  ]);
}
