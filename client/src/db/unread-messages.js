/**
 * Returns each conversation that has unread messages, with their `unreadCount`, their
 * `unnotifiedCount`, and the one that arrived last as `lastMessage` and `lastRowId`.
 */
export async function listUnreadConversations(db) {
  const rows = await db.getAll(
    `SELECT c.*, phoneE164, displayName, addressBookName, unreadCount, unnotifiedCount, lastRowId,
       json_object('senderId', m.senderId, 'kind', m.kind, 'body', substr(m.body, 1, 500),
         'details', json(m.details),
         'sender', json((
           SELECT json_object('phoneE164', phoneE164, 'displayName', displayName,
             'addressBookName', addressBookName)
           FROM contacts WHERE userId = m.senderId))) AS lastMessage
     FROM (
       SELECT conversationId, COUNT(*) AS unreadCount, SUM(NOT isNotified) AS unnotifiedCount,
         MAX(rowid) AS lastRowId
       FROM messages INDEXED BY unreadMessages WHERE isUnread = 1 GROUP BY conversationId) unread
     JOIN conversations c ON c.id = unread.conversationId
     JOIN messages m ON m.rowid = lastRowId
     LEFT JOIN contacts ON userId = c.id
     ORDER BY lastRowId`,
  );
  return rows.map((row) => ({ ...row, lastMessage: JSON.parse(row.lastMessage) }));
}

export function markMessagesNotified(db, conversationId, maxRowId) {
  return db.run(
    `UPDATE messages SET isNotified = 1
     WHERE conversationId = ? AND isUnread = 1 AND isNotified = 0 AND rowid <= ?`,
    [conversationId, maxRowId],
  );
}
