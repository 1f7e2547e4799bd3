// A delivery is one recipient's copy of an outgoing message.

export function saveQueuedDelivery(db, { messageId, peerId, conversationId, sequence }) {
  return db.run(
    `INSERT OR REPLACE INTO deliveries (messageId, peerId, conversationId, sequence, status)
     VALUES (?, ?, ?, ?, 'queued')`,
    [messageId, peerId, conversationId, sequence],
  );
}

export function listMessageDeliveries(db, messageId) {
  return db.getAll('SELECT * FROM deliveries WHERE messageId = ?', [messageId]);
}

/** Returns the message's deliveries, with each recipient's contact fields where those are known. */
export function listMessageRecipients(db, messageId) {
  return db.getAll(
    `SELECT peerId AS userId, status, failureReason,
       phoneE164, displayName, addressBookName, avatarRef
     FROM deliveries LEFT JOIN contacts ON contacts.userId = peerId WHERE messageId = ?`,
    [messageId],
  );
}

/** Returns one `{ status, failureReason }` for each status that a copy of the message has. */
export function listDistinctDeliveryStatuses(db, messageId) {
  return db.getAll(
    'SELECT status, failureReason FROM deliveries WHERE messageId = ? GROUP BY status',
    [messageId],
  );
}

/** Returns the ids of the messages whose copy for `peerId` matches the filter. */
export async function listMessageIdsByDelivery(
  db,
  { peerId, statuses, conversationId, maxSequence = Number.MAX_SAFE_INTEGER },
) {
  const rows = await db.getAll(
    `SELECT messageId FROM deliveries
     WHERE peerId = ? AND status IN (SELECT value FROM json_each(?)) AND sequence <= ?
       ${conversationId ? 'AND conversationId = ?' : ''}`,
    [peerId, JSON.stringify(statuses), maxSequence, ...(conversationId ? [conversationId] : [])],
  );
  return rows.map((row) => row.messageId);
}

export function setDeliveryStatus(db, messageId, peerId, { status, failureReason = null }) {
  return db.run(
    'UPDATE deliveries SET status = ?, failureReason = ? WHERE messageId = ? AND peerId = ?',
    [status, failureReason, messageId, peerId],
  );
}

/** Excludes the existing deliveries to `peerId` from all later receipts and read positions. */
export function clearDeliverySequences(db, peerId) {
  return db.run('UPDATE deliveries SET sequence = NULL WHERE peerId = ?', [peerId]);
}
