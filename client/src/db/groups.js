// A group's rows outlive its conversation, so deleting the chat keeps the record of having left.

/** The tables behind the groupMembers view. */
export const GROUP_TABLES = ['groupStates', 'groupDepartures'];

/** Returns `{ id, state, members }` or null. `members` omits those of `state` who have left. */
export async function getGroup(db, id) {
  const row = await db.getFirst('SELECT state FROM groupStates WHERE id = ?', [id]);
  if (!row) return null;
  const members = await db.getAll(
    'SELECT userId, role, joinedVersion FROM groupMembers WHERE groupId = ? ORDER BY position',
    [id],
  );
  return { id, state: JSON.parse(row.state), members };
}

export function saveGroupState(db, state) {
  return db.run('INSERT OR REPLACE INTO groupStates (id, state) VALUES (?, ?)', [
    state.groupId,
    JSON.stringify(state),
  ]);
}

/** Returns the groups of which `userId` is a member. */
export async function listGroupsOfMember(db, userId) {
  const rows = await db.getAll('SELECT groupId FROM groupMembers WHERE userId = ?', [userId]);
  return Promise.all(rows.map((row) => getGroup(db, row.groupId)));
}

/** Returns whether this phone's user has written in a group of which `userId` is a member. */
export async function hasWrittenInSharedGroup(db, userId) {
  const row = await db.getFirst(
    `SELECT 1 FROM groupMembers WHERE userId = ?
       AND EXISTS (SELECT 1 FROM messages WHERE conversationId = groupId AND status IS NOT NULL)
     LIMIT 1`,
    [userId],
  );
  return row !== null;
}

/** Returns the members in joining order, with their contact fields where those are known. */
export function listGroupMemberContacts(db, groupId) {
  return db.getAll(
    `SELECT userId, role, phoneE164, displayName, addressBookName, avatarRef
     FROM groupMembers LEFT JOIN contacts USING (userId) WHERE groupId = ? ORDER BY position`,
    [groupId],
  );
}

/** Returns `messages`, with the author's contact as `sender` on those received in a group. */
export async function attachGroupSenders(db, messages) {
  // A direct conversation's id is that of its only other author.
  const senderIds = messages
    .filter(({ senderId, conversationId }) => senderId !== conversationId)
    .map(({ senderId }) => senderId);
  const contacts = await db.getAll(
    'SELECT * FROM contacts WHERE userId IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...new Set(senderIds)])],
  );
  const contactsById = new Map(contacts.map((contact) => [contact.userId, contact]));
  return messages.map((message) => ({ ...message, sender: contactsById.get(message.senderId) }));
}

/** Records that `userId` has ended the membership that began at `joinedVersion`. */
export function saveGroupDeparture(db, { groupId, userId, joinedVersion }) {
  return db.run(
    `INSERT INTO groupDepartures (groupId, userId, joinedVersion) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET joinedVersion = MAX(joinedVersion, excluded.joinedVersion)`,
    [groupId, userId, joinedVersion],
  );
}

export function getGroupDeparture(db, groupId, userId) {
  return db.getFirst('SELECT * FROM groupDepartures WHERE groupId = ? AND userId = ?', [
    groupId,
    userId,
  ]);
}

/** Returns the ids of the groups with an unverified or missing state, change or profile. */
export async function listUnsettledGroupIds(db) {
  const rows = await db.getAll(
    `SELECT groupId FROM heldGroupItems
     UNION SELECT groupId FROM groupStateSources WHERE requestedAt IS NULL
     UNION SELECT groupId FROM pendingGroupChanges WHERE errorCode IS NULL
     UNION SELECT groupId FROM groupMembers
       WHERE userId NOT IN (SELECT userId FROM contacts UNION SELECT userId FROM identity)`,
  );
  return rows.map((row) => row.groupId);
}
