// An attachment has the id of its message.
//   uploadState:   null if received; 'queued' until the server knows `recipientIds`, the peers
//                  that await the upload; then 'uploading', 'stopped' or 'done'.
//   downloadState: 'none' while the auto-download rules decide; 'downloading' or 'cancelled' by
//                  the user's choice; 'failed'; 'expired'; 'done' while the file is on this phone.
import { parseMessageRow } from './messages';

const SELECT_WITH_MESSAGE = `SELECT attachments.*, conversationId, senderId, kind
  FROM attachments JOIN messages ON id = messageId`;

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

/** Returns the attachments that may need a transfer, oldest first. */
export async function listPendingAttachments(db, now) {
  const rows = await db.getAll(
    `${SELECT_WITH_MESSAGE}
     WHERE uploadState IN ('queued', 'uploading') OR downloadState = 'downloading'
       OR (downloadState = 'none' AND expiresAt > ?) OR needsConfirmation = 1
     ORDER BY sortKey`,
    [now],
  );
  return rows.map(parseAttachmentRow);
}

export async function listPendingUploads(db, recipientId) {
  const rows = await db.getAll(
    `${SELECT_WITH_MESSAGE}
     WHERE uploadState IN ('queued', 'uploading') AND ? IN (SELECT value FROM json_each(recipientIds))`,
    [recipientId],
  );
  return rows.map(parseAttachmentRow);
}

/** Returns `{ messageId, peerId, expiresAt }` for each copy in the outbox that has a blob. */
export function listUndeliveredCopies(db) {
  return db.getAll(
    `SELECT messageId, peerId, expiresAt FROM outbox CROSS JOIN attachments USING (messageId)
     ORDER BY expiresAt`,
  );
}

/**
 * Returns the conversation's messages of `kinds` whose file is on this phone, oldest first, each
 * with its `localPath` and `mime`.
 */
export async function listSharedMedia(db, conversationId, kinds) {
  const rows = await db.getAll(
    `SELECT messages.*, localPath, mime FROM attachments CROSS JOIN messages ON id = messageId
     WHERE downloadState = 'done' AND conversationId = ?
       AND kind IN (SELECT value FROM json_each(?))
     ORDER BY sortKey, messages.rowid`,
    [conversationId, JSON.stringify(kinds)],
  );
  return rows.map(parseMessageRow);
}

/** Returns `{ conversationId, fileCount, sizeBytes }` for each conversation's complete files. */
export function listStorageUsage(db) {
  return db.getAll(
    `SELECT conversationId, COUNT(*) AS fileCount, SUM(sizeBytes) AS sizeBytes
     FROM attachments JOIN messages ON id = messageId WHERE downloadState = 'done'
     GROUP BY conversationId`,
  );
}

/** Returns the stored attachments that no recipient can still need, of one or all conversations. */
export function listClearableAttachments(db, conversationId) {
  return db.getAll(
    `${SELECT_WITH_MESSAGE}
     WHERE downloadState = 'done' AND conversationId = COALESCE(?, conversationId)
       AND COALESCE(uploadState, 'done') = 'done'
       AND NOT EXISTS (SELECT 1 FROM deliveries d
         WHERE d.messageId = messages.id AND d.status NOT IN ('delivered', 'read'))`,
    [conversationId],
  );
}

/** Returns the attachments that may have left a partial file, of one or all conversations. */
export function listStoppedDownloads(db, conversationId) {
  return db.getAll(
    `${SELECT_WITH_MESSAGE}
     WHERE downloadState IN ('cancelled', 'failed')
       AND conversationId = COALESCE(?, conversationId)`,
    [conversationId],
  );
}

/** Its transfer stops and its file is erased, as when the message itself is deleted. */
export function deleteAttachment(db, messageId) {
  return db.run('DELETE FROM attachments WHERE messageId = ?', [messageId]);
}
