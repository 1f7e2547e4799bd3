import { attachRelations } from '../../client/src/db/message-relations';
import { saveReplyDraft } from '../../client/src/db/reply-drafts';

/** Returns the HeadlessClient's messages with their quotes and reactions, without notices. */
export async function listUserMessages(client, conversationId) {
  const messages = await client.listMessages(conversationId);
  const userMessages = messages.filter(({ kind }) => kind !== 'system');
  return attachRelations(client.context.database, userMessages);
}

export async function getLatestMessage(client, conversationId) {
  return (await listUserMessages(client, conversationId)).at(-1);
}

/** Sends `text` as a reply to `original`, a message that `client` has stored. */
export async function sendReply(client, original, text) {
  await saveReplyDraft(client.context.database, original);
  return client.sendText(original.conversationId, text);
}
