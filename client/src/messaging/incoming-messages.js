import { resolveConversationId } from './addressing';
import { appendMessage } from './history';
import { decodeMessageFields } from './message-codec';
import { getMessageByWireId } from '../db/messages';
import { saveIncomingAttachment } from '../media/download';

async function saveIncomingMessage(context, tx, item, content) {
  const conversationId = await resolveConversationId(context, tx, item);
  if (!conversationId) return;
  const isUnread = !context.visibility.isConversationVisible(conversationId);
  const message = await appendMessage(
    tx,
    { ...content, conversationId, senderId: item.peerId, sentAt: item.sentAt, isUnread },
    context.clock.now(),
  );
  if (message.attachment) await saveIncomingAttachment(tx, message);
  tx.afterCommit(() => context.events.emit('messageReceived', message));
}

export async function applyMessageItem(context, tx, item) {
  const content = decodeMessageFields(item.fields);
  // Retry sends a message again under a new sequence, with the same wireId.
  if (await getMessageByWireId(tx, item.peerId, content.wireId)) return;
  await saveIncomingMessage(context, tx, item, content);
}

/** Shows that `item` arrived but could not be applied. */
export function savePlaceholder(context, tx, item) {
  return saveIncomingMessage(context, tx, item, { kind: 'unsupported' });
}
