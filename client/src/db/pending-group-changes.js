// A pending change waits for the connection or for a newer state. A refused one has an errorCode.

/** Appends `change`, replacing an equal one. */
export function savePendingChange(db, groupId, change) {
  return db.run('INSERT OR REPLACE INTO pendingGroupChanges (groupId, change) VALUES (?, ?)', [
    groupId,
    JSON.stringify(change),
  ]);
}

/** Returns `{ id, change, errorCode }`, oldest first. */
export async function listPendingChanges(db, groupId) {
  const rows = await db.getAll('SELECT * FROM pendingGroupChanges WHERE groupId = ? ORDER BY id', [
    groupId,
  ]);
  return rows.map((row) => ({ ...row, change: JSON.parse(row.change) }));
}

export function setPendingChangeError(db, id, errorCode) {
  return db.run('UPDATE pendingGroupChanges SET errorCode = ? WHERE id = ?', [errorCode, id]);
}

export function deletePendingChange(db, id) {
  return db.run('DELETE FROM pendingGroupChanges WHERE id = ?', [id]);
}

export function deletePendingChangesOfGroup(db, groupId) {
  return db.run('DELETE FROM pendingGroupChanges WHERE groupId = ?', [groupId]);
}

export async function listGroupIdsWithPendingChanges(db) {
  const rows = await db.getAll('SELECT DISTINCT groupId FROM pendingGroupChanges');
  return rows.map((row) => row.groupId);
}
