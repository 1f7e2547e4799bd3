import { deleteAttachment } from './attachments';
import { saveSearchText } from './message-search';
import { deleteReplyDraft } from './reply-drafts';

export async function saveEditedBody(db, message, body) {
  await db.run('UPDATE messages SET body = ?, isEdited = 1 WHERE id = ?', [body, message.id]);
  await saveSearchText(db, { ...message, body });
}

/** Cascades to its deliveries, its queued items, its reply draft, and its attachment and file. */
export function deleteMessage(db, id) {
  return db.run('DELETE FROM messages WHERE id = ?', [id]);
}

/**
 * Erases what deleteMessage does, but keeps an empty row of kind 'deleted'. An outgoing message
 * gets the status 'deleted' too, because a null status would mark it as incoming.
 */
export async function replaceWithTombstone(db, id) {
  await db.run('DELETE FROM outbox WHERE messageId = ? OR targetMessageId = ?', [id, id]);
  await db.run('DELETE FROM deliveries WHERE messageId = ?', [id]);
  await deleteAttachment(db, id);
  await deleteReplyDraft(db, id);
  await db.run(
    `UPDATE messages SET kind = 'deleted', body = NULL, details = NULL, searchText = NULL,
       quotedSenderId = NULL, quotedWireId = NULL, isForwarded = 0, isEdited = 0,
       status = iif(status IS NULL, NULL, 'deleted'), failureReason = NULL
     WHERE id = ?`,
    [id],
  );
}
