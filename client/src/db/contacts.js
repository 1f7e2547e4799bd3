/** SQL for the latest account of each number, without the accounts known to be deleted. */
export const SELECT_CURRENT_CONTACTS = `SELECT *, MAX(fetchedAt) AS fetchedAt FROM contacts
  GROUP BY phoneE164 HAVING NOT isDeleted`;

export function getContact(db, userId) {
  return db.getFirst('SELECT * FROM contacts WHERE userId = ?', [userId]);
}

export function listContacts(db) {
  return db.getAll(SELECT_CURRENT_CONTACTS);
}

export async function listUnknownUserIds(db, userIds) {
  const rows = await db.getAll(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT userId FROM contacts)',
    [JSON.stringify(userIds)],
  );
  return rows.map((row) => row.value);
}

/**
 * Stores the server's `profile`. A changed identity key clears `verifiedKey`, and a new account of
 * a blocked number is blocked too.
 */
export function saveContactProfile(db, profile, fetchedAt) {
  const { id, phoneE164, displayName, avatarRef, publicIdentityKey } = profile;
  return db.run(
    `INSERT INTO contacts
       (userId, phoneE164, displayName, avatarRef, publicIdentityKey, fetchedAt, blockedAt)
     VALUES (?, ?, ?, ?, ?, ?, (SELECT MAX(blockedAt) FROM contacts WHERE phoneE164 = ?))
     ON CONFLICT DO UPDATE SET
       displayName = excluded.displayName,
       avatarRef = excluded.avatarRef,
       verifiedKey = verifiedKey AND publicIdentityKey = excluded.publicIdentityKey,
       publicIdentityKey = excluded.publicIdentityKey,
       fetchedAt = excluded.fetchedAt,
       isDeleted = 0`,
    [id, phoneE164, displayName, avatarRef, publicIdentityKey, fetchedAt, phoneE164],
  );
}

/** Also deletes the lookup of the contact's number, which may have a new account. */
export async function markContactDeleted(tx, userId) {
  await tx.run('UPDATE contacts SET isDeleted = 1 WHERE userId = ?', [userId]);
  await tx.run(
    'DELETE FROM phoneLookups WHERE phoneE164 = (SELECT phoneE164 FROM contacts WHERE userId = ?)',
    [userId],
  );
}

export function clearAvatarRef(db, userId, avatarRef) {
  return db.run('UPDATE contacts SET avatarRef = NULL WHERE userId = ? AND avatarRef = ?', [
    userId,
    avatarRef,
  ]);
}

export function setAddressBookName(db, userId, addressBookName) {
  return db.run('UPDATE contacts SET addressBookName = ? WHERE userId = ?', [
    addressBookName,
    userId,
  ]);
}

export function acceptContact(db, userId) {
  return db.run('UPDATE contacts SET isAccepted = 1 WHERE userId = ? AND isAccepted = 0', [userId]);
}

/** Sets `verifiedKey`, unless the stored key is no longer the `publicIdentityKey` that was compared. */
export function setKeyVerified(db, { userId, publicIdentityKey }, isVerified) {
  return db.run('UPDATE contacts SET verifiedKey = ? WHERE userId = ? AND publicIdentityKey = ?', [
    isVerified,
    userId,
    publicIdentityKey,
  ]);
}

/** Returns the contacts that are verified, in the address book or in a direct conversation. */
export function listVerifiableContacts(db) {
  return db.getAll(
    `SELECT *, MAX(fetchedAt) AS fetchedAt FROM contacts
     WHERE verifiedKey OR addressBookName IS NOT NULL OR userId IN (SELECT id FROM conversations)
     GROUP BY phoneE164`,
  );
}
