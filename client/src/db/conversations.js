// A direct conversation's id is the peer's user id.

export function insertConversation(db, { id, type, title = null }) {
  return db.run('INSERT OR IGNORE INTO conversations (id, type, title) VALUES (?, ?, ?)', [
    id,
    type,
    title,
  ]);
}

/** Creates the conversation of a group, or updates its title, from the stored state. */
export function saveGroupConversation(db, groupId) {
  return db.run(
    `INSERT INTO conversations (id, type, title)
     SELECT id, 'group', state ->> 'title' FROM groupStates WHERE id = ?
     ON CONFLICT DO UPDATE SET title = excluded.title WHERE title != excluded.title`,
    [groupId],
  );
}

/**
 * Returns a direct conversation with the peer's contact fields, or a group with its `memberCount`
 * and the user's `ownRole`, which is null for a former member.
 */
export async function getConversation(db, id) {
  const conversation = await db.getFirst(
    'SELECT * FROM conversations LEFT JOIN contacts ON userId = id WHERE id = ?',
    [id],
  );
  if (conversation?.type !== 'group') return conversation;
  const membership = await db.getFirst(
    `SELECT COUNT(*) AS memberCount,
       MAX(role) FILTER (WHERE userId = (SELECT userId FROM identity)) AS ownRole
     FROM groupMembers WHERE groupId = ?`,
    [id],
  );
  return { ...conversation, ...membership };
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

/**
 * Returns the rows of the Chats screen: conversations that have a message, latest first.
 * A message is pending until one recipient has it, since a group's last member may take weeks.
 */
export async function listConversations(db) {
  const rows = await db.getAll(
    `SELECT c.*, phoneE164, displayName, addressBookName, avatarRef,
       json_object('senderId', m.senderId, 'kind', m.kind, 'body', substr(m.body, 1, 200),
         'details', json(m.details), 'sentAt', m.sentAt, 'status', m.status,
         'sender', json((
           SELECT json_object('phoneE164', phoneE164, 'displayName', displayName,
             'addressBookName', addressBookName)
           FROM contacts WHERE userId = m.senderId))) AS lastMessage,
       (SELECT COUNT(*) FROM messages WHERE conversationId = c.id AND isUnread = 1) AS unreadCount,
       (SELECT COUNT(*) FROM messages WHERE conversationId = c.id AND status IN ('queued', 'sent')
          AND NOT EXISTS (
            SELECT 1 FROM deliveries
            WHERE messageId = messages.id AND deliveries.status IN ('delivered', 'read')))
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
