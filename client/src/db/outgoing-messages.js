// Only outgoing messages have a `status`.

export async function hasOutgoingMessage(db, conversationId) {
  const row = await db.getFirst(
    'SELECT 1 FROM messages WHERE conversationId = ? AND status IS NOT NULL LIMIT 1',
    [conversationId],
  );
  return row !== null;
}

export async function countUndeliveredMessages(db) {
  const { messageCount } = await db.getFirst(
    "SELECT COUNT(*) AS messageCount FROM messages WHERE status IN ('queued', 'sent')",
  );
  return messageCount;
}
