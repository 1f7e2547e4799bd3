// A direct conversation's id is the peer's user id.

/** SQL for the contact fields that name the sender of the message `m`. */
export const MESSAGE_SENDER_JSON = `json((
  SELECT json_object('phoneE164', phoneE164, 'displayName', displayName,
    'addressBookName', addressBookName)
  FROM contacts WHERE userId = m.senderId))`;

/** SQL for the fields of the message `m` that its preview needs. */
export const MESSAGE_PREVIEW_JSON = `json_object(
  'id', m.id, 'senderId', m.senderId, 'kind', m.kind, 'body', substr(m.body, 1, 200),
  'details', json(m.details), 'sentAt', m.sentAt, 'status', m.status,
  'downloadState', (SELECT downloadState FROM attachments WHERE messageId = m.id),
  'sender', ${MESSAGE_SENDER_JSON})`;

export function insertConversation(db, { id, type, title = null }) {
  return db.run('INSERT OR IGNORE INTO conversations (id, type, title) VALUES (?, ?, ?)', [
    id,
    type,
    title,
  ]);
}

/** Creates the direct conversation `id` if that is a contact's id, and otherwise does nothing. */
export function insertContactConversation(db, id) {
  return db.run(
    `INSERT OR IGNORE INTO conversations (id, type)
     SELECT userId, 'direct' FROM contacts WHERE userId = ?`,
    [id],
  );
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

/** Sets `column`, which is 'draft', 'mutedUntil' or 'pinnedAt'. */
export function setConversationColumn(db, id, column, value) {
  return db.run(`UPDATE conversations SET ${column} = ? WHERE id = ? AND ${column} IS NOT ?`, [
    value,
    id,
    value,
  ]);
}

/** Cascades to deliveries, queued copies, attachments with their files, and voice drafts. */
export async function deleteConversation(db, id) {
  // Explicit, because a cascade would not notify the live queries of `messages`.
  await db.run('DELETE FROM messages WHERE conversationId = ?', [id]);
  await db.run('DELETE FROM conversations WHERE id = ?', [id]);
}

/**
 * Returns the rows of the Chats screen: pinned conversations, then those with only a draft, whose
 * `sortKey` is still 0, then the others, latest first. `lastMessage` is null in an empty one.
 * A message is pending until one recipient has it, since a group's last member may take weeks.
 */
export async function listConversations(db) {
  const rows = await db.getAll(
    `SELECT c.*, phoneE164, displayName, addressBookName, avatarRef,
       iif(m.id IS NULL, NULL, ${MESSAGE_PREVIEW_JSON}) AS lastMessage,
       (SELECT durationMs FROM voiceDrafts WHERE conversationId = c.id) AS voiceDraftMs,
       (SELECT COUNT(*) FROM messages WHERE conversationId = c.id AND status IN ('queued', 'sent')
          AND NOT EXISTS (
            SELECT 1 FROM deliveries
            WHERE messageId = messages.id AND deliveries.status IN ('delivered', 'read')))
         AS pendingCount
     FROM conversations c
     LEFT JOIN messages m ON m.rowid = (
       SELECT rowid FROM messages WHERE conversationId = c.id
       ORDER BY sortKey DESC, rowid DESC LIMIT 1)
     LEFT JOIN contacts ON userId = c.id
     WHERE c.sortKey > 0 OR draft IS NOT NULL OR voiceDraftMs IS NOT NULL
     ORDER BY pinnedAt DESC, c.sortKey > 0, c.sortKey DESC`,
  );
  return rows.map((row) => ({ ...row, lastMessage: JSON.parse(row.lastMessage) }));
}
