// A missing revision is the server's latest one, whose state has not reached this admin's phone.

export function getMissingRevision(db, groupId, version) {
  return db.getFirst('SELECT * FROM missingGroupRevisions WHERE groupId = ? AND version = ?', [
    groupId,
    version,
  ]);
}

export function saveMissingRevision(db, { groupId, version, waitingSince, hasQueriedMembers }) {
  return db.run(
    `INSERT OR REPLACE INTO missingGroupRevisions
       (groupId, version, waitingSince, hasQueriedMembers)
     VALUES (?, ?, ?, ?)`,
    [groupId, version, waitingSince, hasQueriedMembers],
  );
}
