import { insertContactConversation } from './conversations';

export async function insertVoiceDraft(db, draft) {
  const { id, conversationId, mime, durationMs, waveform, bytes } = draft;
  await insertContactConversation(db, conversationId);
  await db.run(
    `INSERT INTO voiceDrafts (id, conversationId, mime, durationMs, waveform, bytes)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, conversationId, mime, durationMs, waveform, bytes],
  );
}

export function getVoiceDraft(db, conversationId) {
  return db.getFirst('SELECT * FROM voiceDrafts WHERE conversationId = ? ORDER BY rowid LIMIT 1', [
    conversationId,
  ]);
}

export function deleteVoiceDraft(db, id) {
  return db.run('DELETE FROM voiceDrafts WHERE id = ?', [id]);
}
