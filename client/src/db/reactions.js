// A `target` is the `{ conversationId, senderId, wireId }` of a message that may not be stored.

const TARGET_FILTER = 'conversationId = ? AND targetSenderId = ? AND targetWireId = ?';

function getTargetParameters({ conversationId, senderId, wireId }) {
  return [conversationId, senderId, wireId];
}

/** Replaces the reaction of `userId`. A null `emoji` removes it. */
export function saveReaction(db, target, { userId, emoji }) {
  const key = [...getTargetParameters(target), userId];
  if (emoji === null) {
    return db.run(`DELETE FROM reactions WHERE ${TARGET_FILTER} AND userId = ?`, key);
  }
  return db.run(
    `INSERT OR REPLACE INTO reactions (conversationId, targetSenderId, targetWireId, userId, emoji)
     VALUES (?, ?, ?, ?, ?)`,
    [...key, emoji],
  );
}

export function deleteReactions(db, target) {
  return db.run(`DELETE FROM reactions WHERE ${TARGET_FILTER}`, getTargetParameters(target));
}

/** Returns `{ messageId, emoji, isOwn }` with the reacting user's contact fields, oldest first. */
export function listReactions(db, messageIds) {
  return db.getAll(
    `SELECT m.id AS messageId, emoji, r.userId, r.userId = (SELECT userId FROM identity) AS isOwn,
       phoneE164, displayName, addressBookName, avatarRef
     FROM messages m
     CROSS JOIN reactions r ON r.conversationId = m.conversationId
       AND targetSenderId = m.senderId AND targetWireId = m.wireId
     LEFT JOIN contacts ON contacts.userId = r.userId
     WHERE m.id IN (SELECT value FROM json_each(?)) AND m.kind != 'deleted'
     ORDER BY r.rowid`,
    [JSON.stringify(messageIds)],
  );
}
