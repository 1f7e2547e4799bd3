export function getContact(db, userId) {
  return db.getFirst('SELECT * FROM contacts WHERE userId = ?', [userId]);
}

/** Returns one contact per number: the latest, if the number has had several accounts. */
export function listContacts(db) {
  return db.getAll('SELECT *, MAX(fetchedAt) AS fetchedAt FROM contacts GROUP BY phoneE164');
}

export async function listUnknownUserIds(db, userIds) {
  const rows = await db.getAll(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT userId FROM contacts)',
    [JSON.stringify(userIds)],
  );
  return rows.map((row) => row.value);
}

/** Stores the server's `profile`. A changed identity key clears `verifiedKey`. */
export function saveContactProfile(db, profile, fetchedAt) {
  const { id, phoneE164, displayName, avatarRef, publicIdentityKey } = profile;
  return db.run(
    `INSERT INTO contacts (userId, phoneE164, displayName, avatarRef, publicIdentityKey, fetchedAt)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       displayName = excluded.displayName,
       avatarRef = excluded.avatarRef,
       verifiedKey = verifiedKey AND publicIdentityKey = excluded.publicIdentityKey,
       publicIdentityKey = excluded.publicIdentityKey,
       fetchedAt = excluded.fetchedAt`,
    [id, phoneE164, displayName, avatarRef, publicIdentityKey, fetchedAt],
  );
}

export function setAddressBookName(db, userId, addressBookName) {
  return db.run('UPDATE contacts SET addressBookName = ? WHERE userId = ?', [
    addressBookName,
    userId,
  ]);
}
