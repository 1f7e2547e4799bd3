import { MESSAGE_PREVIEW_JSON } from './conversations';
import { attachGroupSenders } from './groups';
import { listReactions } from './reactions';

/** Returns a Map from each reply among `messageIds` to the preview of its stored original. */
async function getQuotedMessages(db, messageIds) {
  const rows = await db.getAll(
    `SELECT reply.id, ${MESSAGE_PREVIEW_JSON} AS preview FROM messages reply
     CROSS JOIN messages m ON m.senderId = reply.quotedSenderId AND m.wireId = reply.quotedWireId
       AND m.conversationId = reply.conversationId
     WHERE reply.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(messageIds)],
  );
  return new Map(rows.map(({ id, preview }) => [id, JSON.parse(preview)]));
}

/**
 * Adds `sender`, `reactions` and `quote` to each of `messages`. `quote` is null, or for a reply
 * `{ original }`, which is null unless the quoted message is stored in the same conversation.
 */
export async function attachRelations(db, messages) {
  const messageIds = messages.map(({ id }) => id);
  const quotedMessages = await getQuotedMessages(db, messageIds);
  const reactionsById = new Map(messageIds.map((id) => [id, []]));
  for (const reaction of await listReactions(db, messageIds)) {
    reactionsById.get(reaction.messageId).push(reaction);
  }
  return (await attachGroupSenders(db, messages)).map((message) => ({
    ...message,
    reactions: reactionsById.get(message.id),
    quote: message.quotedWireId && { original: quotedMessages.get(message.id) ?? null },
  }));
}
