// A direct conversation's id is the peer's user id.

export function insertConversation(db, { id, type, title = null }) {
  return db.run('INSERT OR IGNORE INTO conversations (id, type, title) VALUES (?, ?, ?)', [
    id,
    type,
    title,
  ]);
}

/** Returns the conversation, with the peer's contact fields if it is a direct one. */
export function getConversation(db, id) {
  return db.getFirst('SELECT * FROM conversations LEFT JOIN contacts ON userId = id WHERE id = ?', [
    id,
  ]);
}

/**
 * Moves the conversation to the top of the list and returns its sort key: the time `now`, or a
 * later value if the phone's clock has been set back.
 */
export async function moveConversationToTop(db, id, now) {
  const { maxSortKey } = await db.getFirst('SELECT MAX(sortKey) AS maxSortKey FROM conversations');
  const sortKey = Math.max(now, maxSortKey + 1);
  await db.run('UPDATE conversations SET sortKey = ? WHERE id = ?', [sortKey, id]);
  return sortKey;
}

/** Returns the rows of the Chats screen: conversations that have a message, latest first. */
export async function listConversations(db) {
  const rows = await db.getAll(
    `SELECT c.*, phoneE164, displayName, addressBookName, avatarRef,
       json_object('senderId', m.senderId, 'kind', m.kind, 'body', substr(m.body, 1, 200),
         'details', json(m.details), 'sentAt', m.sentAt, 'status', m.status) AS lastMessage,
       (SELECT COUNT(*) FROM messages WHERE conversationId = c.id AND isUnread = 1) AS unreadCount,
       (SELECT COUNT(*) FROM messages WHERE conversationId = c.id AND status IN ('queued', 'sent'))
         AS pendingCount
     FROM conversations c
     JOIN messages m ON m.rowid = (
       SELECT rowid FROM messages WHERE conversationId = c.id
       ORDER BY sortKey DESC, rowid DESC LIMIT 1)
     LEFT JOIN contacts ON userId = c.id
     ORDER BY c.sortKey DESC`,
  );
  return rows.map((row) => ({ ...row, lastMessage: JSON.parse(row.lastMessage) }));
}
