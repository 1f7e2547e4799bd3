import { generateMessageId } from './message-id';
import { moveConversationToTop } from '../db/conversations';
import { saveSearchText } from '../db/message-search';
import { getSortKeyFloor, insertMessage } from '../db/messages';

/**
 * Stores `message` and returns it with its id. It sorts by the time it was written, but never
 * above a message that the user has seen or sent, nor above its author's previous one.
 */
export async function appendMessage(tx, message, now) {
  const { conversationId, senderId, sentAt = now } = message;
  const arrivalSortKey = await moveConversationToTop(tx, conversationId, now);
  const floor = await getSortKeyFloor(tx, conversationId, senderId);
  // Messages with equal keys keep their insertion order.
  const sortKey = Math.max(arrivalSortKey - Math.max(0, now - sentAt), floor);
  const storedMessage = { ...message, id: message.id ?? generateMessageId().id, sentAt, sortKey };
  await insertMessage(tx, storedMessage);
  await saveSearchText(tx, storedMessage);
  return storedMessage;
}

/** Stores a notice that `senderId` caused. `details.type` selects its text. */
export function appendSystemMessage(tx, { conversationId, senderId, details, isUnread }, now) {
  return appendMessage(tx, { conversationId, senderId, kind: 'system', details, isUnread }, now);
}
