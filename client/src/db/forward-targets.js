import { SELECT_CURRENT_CONTACTS } from './contacts';

/**
 * Returns, as conversations, the user's current groups and the unblocked contacts that have a chat
 * or an address book entry. Recent chats come first. A number counts only with its latest account.
 */
export function listForwardTargets(db) {
  return db.getAll(
    `SELECT id, type, title, sortKey,
       NULL AS phoneE164, NULL AS displayName, NULL AS addressBookName, NULL AS avatarRef
     FROM conversations
     WHERE id IN (SELECT groupId FROM groupMembers WHERE userId = (SELECT userId FROM identity))
     UNION ALL
     SELECT userId, 'direct', NULL, COALESCE(sortKey, 0),
       phoneE164, displayName, addressBookName, avatarRef
     FROM (${SELECT_CURRENT_CONTACTS})
     LEFT JOIN conversations ON id = userId
     WHERE blockedAt IS NULL AND (sortKey > 0 OR addressBookName IS NOT NULL)
     ORDER BY sortKey DESC, addressBookName COLLATE NOCASE`,
  );
}
