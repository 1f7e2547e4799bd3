export function insertOutboxItem(db, item) {
  const { peerId, sequence, kind, content, conversationId, messageId = null, createdAt } = item;
  return db.run(
    `INSERT INTO outbox (peerId, sequence, kind, content, conversationId, messageId, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [peerId, sequence, kind, content, conversationId, messageId, createdAt],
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

export function deleteOutboxItems(db, peerId, maxSequence = Number.MAX_SAFE_INTEGER) {
  return db.run('DELETE FROM outbox WHERE peerId = ? AND sequence <= ?', [peerId, maxSequence]);
}

export function deleteOutboxMessage(db, peerId, messageId) {
  return db.run('DELETE FROM outbox WHERE messageId = ? AND peerId = ?', [messageId, peerId]);
}

export function deleteOutboxItemsOfKind(db, { peerId, conversationId, kind }) {
  return db.run('DELETE FROM outbox WHERE peerId = ? AND conversationId = ? AND kind = ?', [
    peerId,
    conversationId,
    kind,
  ]);
}
