// A reply draft names the message that the user's next message in its conversation will quote.
import { getMessage } from './messages';

export function saveReplyDraft(db, { conversationId, id }) {
  return db.run('INSERT OR REPLACE INTO replyDrafts (conversationId, messageId) VALUES (?, ?)', [
    conversationId,
    id,
  ]);
}

export function deleteReplyDraft(db, messageId) {
  return db.run('DELETE FROM replyDrafts WHERE messageId = ?', [messageId]);
}

/** Returns the message that the conversation's reply draft names, or null without a draft. */
export async function getReplyTarget(db, conversationId) {
  const draft = await db.getFirst('SELECT messageId FROM replyDrafts WHERE conversationId = ?', [
    conversationId,
  ]);
  return draft && getMessage(db, draft.messageId);
}
