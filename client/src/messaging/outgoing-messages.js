import { getAudience } from './addressing';
import { ItemKind } from './constants';
import { refreshMessageStatus } from './delivery-status';
import { appendMessage } from './history';
import { encodeMessageFields } from './message-codec';
import { generateMessageId } from './message-id';
import { MESSAGE_TEXT_LIMIT } from '../constants/limits';
import { getAttachment, updateAttachment } from '../db/attachments';
import { acceptContact } from '../db/contacts';
import { listMessageDeliveries, saveQueuedDelivery } from '../db/deliveries';
import { getMessage, setMessageStatus } from '../db/messages';
import { deleteReplyDraft, getReplyTarget } from '../db/reply-drafts';
import { isWithinLimit } from '../utils/text';

/** Returns `text` as it is stored and sent. SQLite's drivers truncate a string at U+0000. */
export function normalizeMessageText(text) {
  return text.toWellFormed().replaceAll('\0', '').trim();
}

/** Returns the normalized `text`, or throws a RangeError if that is empty or too long. */
export function parseMessageBody(text) {
  const body = normalizeMessageText(text);
  if (body === '' || !isWithinLimit(body, MESSAGE_TEXT_LIMIT)) {
    throw new RangeError(`text must have 1 to ${MESSAGE_TEXT_LIMIT.maxLength} characters`);
  }
  return body;
}

/** Deletes the conversation's reply draft, and returns the message fields that quote its target. */
async function consumeReplyDraft(tx, conversationId) {
  const target = await getReplyTarget(tx, conversationId);
  if (!target) return {};
  await deleteReplyDraft(tx, target.id);
  return { quotedSenderId: target.senderId, quotedWireId: target.wireId };
}

/**
 * Stores `{ conversationId, kind, body?, details?, isForwarded? }` as a queued message, without
 * sending it, and emits 'messageQueued'. Unless it is forwarded, it completes the reply draft.
 */
export async function saveOutgoingMessage({ identity, clock, events }, tx, content) {
  // Writing in a direct conversation accepts its peer. A group's id matches no contact.
  await acceptContact(tx, content.conversationId);
  const quote = content.isForwarded ? {} : await consumeReplyDraft(tx, content.conversationId);
  const message = await appendMessage(
    tx,
    { ...generateMessageId(), ...content, ...quote, senderId: identity.userId, status: 'queued' },
    clock.now(),
  );
  tx.afterCommit(() => events.emit('messageQueued', message));
  return message;
}

/** Queues one copy of the stored `message` for each peer of `audience`. */
export async function enqueueMessage({ outbox }, tx, message, audience) {
  const { id: messageId, conversationId } = message;
  const item = {
    kind: ItemKind.MESSAGE,
    scope: audience.scope,
    fields: encodeMessageFields(message),
    createdAt: message.sentAt,
    conversationId,
    messageId,
  };
  for (const peerId of audience.peerIds) {
    const sequence = await outbox.enqueueItem(tx, peerId, item);
    await saveQueuedDelivery(tx, { messageId, peerId, conversationId, sequence });
  }
  await refreshMessageStatus(tx, messageId);
}

/**
 * Commits and returns a message of `{ kind, body?, details? }`. Delivery continues in the
 * background, also across restarts.
 */
export function sendMessage(context, conversationId, content) {
  return context.database.runInTransaction(async (tx) => {
    const audience = await getAudience(context, tx, conversationId);
    const message = await saveOutgoingMessage(context, tx, { ...content, conversationId });
    await enqueueMessage(context, tx, message, audience);
    return message;
  });
}

export async function sendText(context, conversationId, text) {
  return sendMessage(context, conversationId, { kind: 'text', body: parseMessageBody(text) });
}

/** The upload sends whatever the server lacks, and then queues the copies for `recipientIds`. */
async function requeueUpload(tx, message, recipientIds) {
  await updateAttachment(tx, message.id, { uploadState: 'queued', recipientIds });
  if (message.status === 'failed') {
    await setMessageStatus(tx, message.id, { status: 'queued', failureReason: null });
  }
}

/** Queues the failed copies of a message again, or only the one for `onlyPeerId`. */
export function retryMessage(context, messageId, onlyPeerId = null) {
  return context.database.runInTransaction(async (tx) => {
    const message = await getMessage(tx, messageId);
    const audience = await getAudience(context, tx, message.conversationId);
    const peerIds = (await listMessageDeliveries(tx, messageId))
      .filter(({ status, peerId }) => status === 'failed' && audience.peerIds.includes(peerId))
      .map((delivery) => delivery.peerId)
      .filter((peerId) => onlyPeerId === null || peerId === onlyPeerId);
    const attachment = await getAttachment(tx, messageId);
    if (attachment) {
      await requeueUpload(tx, message, [...new Set([...attachment.recipientIds, ...peerIds])]);
    } else {
      await enqueueMessage(context, tx, message, { ...audience, peerIds });
    }
  });
}
