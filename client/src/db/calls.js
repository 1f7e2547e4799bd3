/** Adds the call to the log unless its id is there already, and returns whether it did. */
export async function insertCall(db, call) {
  const { id, peerId, dialledNumber = null, media, direction, state, startedAt } = call;
  const changeCount = await db.run(
    `INSERT OR IGNORE INTO calls (id, peerId, dialledNumber, media, direction, state, startedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, peerId, dialledNumber, media, direction, state, startedAt],
  );
  return changeCount > 0;
}

export function updateCall(db, { id, media, state, durationSec, bytesUsed }) {
  return db.run(
    'UPDATE calls SET media = ?, state = ?, durationSec = ?, bytesUsed = ? WHERE id = ?',
    [media, state, durationSec, bytesUsed, id],
  );
}

export function deleteCall(db, id) {
  return db.run('DELETE FROM calls WHERE id = ?', [id]);
}

export function getCall(db, id) {
  return db.getFirst('SELECT * FROM calls WHERE id = ?', [id]);
}

/** Returns the calls with their peers' contact fields, latest first. */
export function listCalls(db) {
  return db.getAll(
    `SELECT calls.*, phoneE164, displayName, addressBookName, avatarRef
     FROM calls LEFT JOIN contacts ON userId = peerId
     ORDER BY startedAt DESC`,
  );
}
