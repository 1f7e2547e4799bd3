export function insertDiscardedFile(db, localPath) {
  return db.run('INSERT INTO discardedFiles (localPath) VALUES (?)', [localPath]);
}

export async function listDiscardedFiles(db) {
  return (await db.getAll('SELECT localPath FROM discardedFiles')).map((row) => row.localPath);
}

export function deleteDiscardedFiles(db, localPaths) {
  return db.run('DELETE FROM discardedFiles WHERE localPath IN (SELECT value FROM json_each(?))', [
    JSON.stringify(localPaths),
  ]);
}
