/** Puts `items` on the stream to `recipient`, without the checks of the sender's app. */
export function enqueueRawItems({ context }, recipient, items) {
  const peerId = recipient.userId;
  return context.database.runInTransaction(async (tx) => {
    for (const item of items) {
      await context.outbox.enqueueItem(tx, peerId, { conversationId: peerId, ...item });
    }
  });
}
