// An attachment has the id of its message.
//   uploadState:   null if received; else queued, uploading, stopped or done
//   downloadState: none, cancelled, downloading, done, failed or expired. 'done' means that the
//                  file is on this phone, also for a sent one.

function parseAttachmentRow(row) {
  return { ...row, recipientIds: JSON.parse(row.recipientIds) };
}

export function insertAttachment(db, attachment) {
  const { messageId, mime, sizeBytes, blobKey, encKey, localPath, downloadState } = attachment;
  const { sha256 = null, expiresAt = null } = attachment;
  return db.run(
    `INSERT INTO attachments
       (messageId, mime, sizeBytes, blobKey, encKey, sha256, expiresAt, localPath, downloadState)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [messageId, mime, sizeBytes, blobKey, encKey, sha256, expiresAt, localPath, downloadState],
  );
}

export async function getAttachment(db, messageId) {
  const row = await db.getFirst('SELECT * FROM attachments WHERE messageId = ?', [messageId]);
  return row && parseAttachmentRow(row);
}

/** Sets the columns that the keys of `changes` name. */
export function updateAttachment(db, messageId, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  const values = Object.values(changes).map((value) =>
    Array.isArray(value) ? JSON.stringify(value) : value,
  );
  return db.run(`UPDATE attachments SET ${assignments.join(', ')} WHERE messageId = ?`, [
    ...values,
    messageId,
  ]);
}
