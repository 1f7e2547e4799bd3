/** Returns the `{ userId, phoneE164 }` that owns this database, or null before a sign-in. */
export function getIdentity(db) {
  return db.getFirst('SELECT userId, phoneE164 FROM identity');
}

export function insertIdentity(db, { userId, phoneE164 }) {
  return db.run('INSERT INTO identity (userId, phoneE164) VALUES (?, ?)', [userId, phoneE164]);
}
