// Positions are stored per identity key, because a peer's new phone counts from 1 again.

/** Returns the position in the stream from the current identity key of `peerId`. */
export function getInboundPosition(db, peerId) {
  return db.getFirst(
    `SELECT userId AS peerId, contacts.publicIdentityKey,
       COALESCE(lastAppliedSequence, 0) AS lastAppliedSequence,
       COALESCE(lastReadSequence, 0) AS lastReadSequence
     FROM contacts
     LEFT JOIN inboundStreams
       ON peerId = userId AND inboundStreams.publicIdentityKey = contacts.publicIdentityKey
     WHERE userId = ?`,
    [peerId],
  );
}

export function saveInboundPosition(db, position) {
  const { peerId, publicIdentityKey, lastAppliedSequence, lastReadSequence } = position;
  return db.run(
    `INSERT OR REPLACE INTO inboundStreams
       (peerId, publicIdentityKey, lastAppliedSequence, lastReadSequence)
     VALUES (?, ?, ?, ?)`,
    [peerId, publicIdentityKey, lastAppliedSequence, lastReadSequence],
  );
}
