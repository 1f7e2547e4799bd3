export function parseMessageRow(row) {
  return { ...row, details: JSON.parse(row.details) };
}

export function insertMessage(db, message) {
  const { id, conversationId, senderId, kind, sentAt, sortKey } = message;
  const { wireId = null, body = null, details = null, isUnread = false, status = null } = message;
  const { quotedSenderId = null, quotedWireId = null, isForwarded = false } = message;
  const detailsJson = details === null ? null : JSON.stringify(details);
  return db.run(
    `INSERT INTO messages (id, conversationId, senderId, wireId, kind, body, details, sentAt,
       sortKey, isUnread, status, quotedSenderId, quotedWireId, isForwarded)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      conversationId,
      senderId,
      wireId,
      kind,
      body,
      detailsJson,
      sentAt,
      sortKey,
      isUnread,
      status,
      quotedSenderId,
      quotedWireId,
      isForwarded,
    ],
  );
}

export async function getMessage(db, id) {
  const row = await db.getFirst('SELECT * FROM messages WHERE id = ?', [id]);
  return row && parseMessageRow(row);
}

export async function getMessageByWireId(db, senderId, wireId) {
  const row = await db.getFirst('SELECT * FROM messages WHERE senderId = ? AND wireId = ?', [
    senderId,
    wireId,
  ]);
  return row && parseMessageRow(row);
}

/** Returns the latest `limit` messages of the conversation, oldest first. */
export async function listLatestMessages(db, conversationId, limit) {
  const rows = await db.getAll(
    'SELECT * FROM messages WHERE conversationId = ? ORDER BY sortKey DESC, rowid DESC LIMIT ?',
    [conversationId, limit],
  );
  return rows.map(parseMessageRow).reverse();
}

/** Returns the highest sort key among messages that were seen, sent, or written by `senderId`. */
export async function getSortKeyFloor(db, conversationId, senderId) {
  const row = await db.getFirst(
    `SELECT sortKey FROM messages INDEXED BY messagesBySortKey
     WHERE conversationId = ? AND (isUnread = 0 OR senderId = ?) ORDER BY sortKey DESC LIMIT 1`,
    [conversationId, senderId],
  );
  return row?.sortKey ?? 0;
}

export function setMessageStatus(db, id, { status, failureReason }) {
  return db.run('UPDATE messages SET status = ?, failureReason = ? WHERE id = ? AND status != ?', [
    status,
    failureReason,
    id,
    status,
  ]);
}

/** Marks the conversation's messages as read, and returns the senders of those that were not. */
export async function clearUnreadMessages(db, conversationId) {
  const rows = await db.getAll(
    `SELECT DISTINCT senderId FROM messages
     WHERE conversationId = ? AND isUnread = 1 AND kind != 'system'`,
    [conversationId],
  );
  await db.run('UPDATE messages SET isUnread = 0 WHERE conversationId = ? AND isUnread = 1', [
    conversationId,
  ]);
  return rows.map((row) => row.senderId);
}
