// A source is a peer whose item carried a newer state version than this phone has.

/** A peer that was already asked is asked again only for a higher `version`. */
export function saveStateSource(db, { groupId, peerId, version }) {
  return db.run(
    `INSERT INTO groupStateSources (groupId, peerId, version) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET version = excluded.version, requestedAt = NULL
     WHERE excluded.version > version`,
    [groupId, peerId, version],
  );
}

export function listStateSources(db, groupId) {
  return db.getAll(
    'SELECT * FROM groupStateSources WHERE groupId = ? ORDER BY version DESC, rowid',
    [groupId],
  );
}

export function markStateRequested(db, { groupId, peerId }, requestedAt) {
  return db.run('UPDATE groupStateSources SET requestedAt = ? WHERE groupId = ? AND peerId = ?', [
    requestedAt,
    groupId,
    peerId,
  ]);
}

export function deleteStateSource(db, { groupId, peerId }) {
  return db.run('DELETE FROM groupStateSources WHERE groupId = ? AND peerId = ?', [
    groupId,
    peerId,
  ]);
}

export function deleteStateSourcesOfPeer(db, peerId) {
  return db.run('DELETE FROM groupStateSources WHERE peerId = ?', [peerId]);
}
