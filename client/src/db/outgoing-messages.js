// Only outgoing messages have a `status`.

export async function hasOutgoingMessage(db, conversationId) {
  const row = await db.getFirst(
    'SELECT 1 FROM messages WHERE conversationId = ? AND status IS NOT NULL LIMIT 1',
    [conversationId],
  );
  return row !== null;
}

/** Counts in one conversation, or in all. */
export async function countUndeliveredMessages(db, conversationId = null) {
  const { messageCount } = await db.getFirst(
    `SELECT COUNT(*) AS messageCount FROM messages
     WHERE status IN ('queued', 'sent') AND conversationId = COALESCE(?, conversationId)`,
    [conversationId],
  );
  return messageCount;
}
