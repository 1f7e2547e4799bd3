// The fields of a reaction item: [message reference, emoji]. Without an emoji, it is a removal.
import { getMessage } from '../../db/messages';
import { deleteOutboxItemsByTarget } from '../../db/outbox';
import { saveReaction } from '../../db/reactions';
import { isWithinLimit } from '../../utils/text';
import { getAudience, resolveConversationId } from '../addressing';
import { ItemKind } from '../constants';
import { assertField } from '../item-codec';
import { decodeMessageReference, encodeMessageReference } from '../message-reference';

// The longest emoji, a kiss with two skin tones, has 35 bytes.
const EMOJI_LIMIT = { maxLength: 1, maxBytes: 35 };
const EMOJI_START = /^[\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}]/u;

function isEmoji(value) {
  return typeof value === 'string' && isWithinLimit(value, EMOJI_LIMIT) && EMOJI_START.test(value);
}

/** Replaces the user's reaction to a message. A null `emoji` removes it. */
export function sendReaction(context, messageId, emoji) {
  const { database, identity, outbox } = context;
  return database.runInTransaction(async (tx) => {
    const message = await getMessage(tx, messageId);
    if (!message || message.kind === 'deleted') return;
    const { conversationId } = message;
    const { peerIds, scope } = await getAudience(context, tx, conversationId);
    const item = {
      kind: ItemKind.REACTION,
      conversationId,
      scope,
      targetMessageId: messageId,
      fields: [encodeMessageReference(message), emoji],
    };
    await deleteOutboxItemsByTarget(tx, item);
    for (const peerId of peerIds) await outbox.enqueueItem(tx, peerId, item);
    await saveReaction(tx, message, { userId: identity.userId, emoji });
  });
}

export async function applyReactionItem(context, tx, item) {
  const [reference, emoji = null] = item.fields;
  const target = decodeMessageReference(reference);
  assertField(emoji === null || isEmoji(emoji), 'emoji');
  const conversationId = await resolveConversationId(context, tx, item);
  if (!conversationId) return;
  await saveReaction(tx, { ...target, conversationId }, { userId: item.peerId, emoji });
}
