import { MESSAGE_SENDER_JSON } from './conversations';

/**
 * Returns each conversation that has unread messages, with their `unreadCount`, their
 * `unnotifiedCount`, and the one that arrived last as `lastMessage` and `lastRowId`.
 */
export async function listUnreadConversations(db) {
  const rows = await db.getAll(
    `SELECT c.*, phoneE164, displayName, addressBookName, m.rowid AS lastRowId,
       (SELECT COUNT(*) FROM messages INDEXED BY unnotifiedMessages
        WHERE conversationId = c.id AND isUnread = 1 AND isNotified = 0) AS unnotifiedCount,
       json_object('senderId', m.senderId, 'kind', m.kind, 'body', substr(m.body, 1, 500),
         'details', json(m.details),
         'sender', ${MESSAGE_SENDER_JSON}) AS lastMessage
     FROM conversations c
     CROSS JOIN messages m ON m.rowid = (
       SELECT MAX(rowid) FROM messages INDEXED BY unreadMessagesByArrival
       WHERE conversationId = c.id AND isUnread = 1)
     LEFT JOIN contacts ON userId = c.id
     WHERE unreadCount > 0
     ORDER BY lastRowId`,
  );
  return rows.map((row) => ({ ...row, lastMessage: JSON.parse(row.lastMessage) }));
}

export function markMessagesNotified(db, conversationId, maxRowId) {
  return db.run(
    `UPDATE messages INDEXED BY unnotifiedMessages SET isNotified = 1
     WHERE conversationId = ? AND isUnread = 1 AND isNotified = 0 AND rowid <= ?`,
    [conversationId, maxRowId],
  );
}
