// The state of a conversation that never leaves this phone.
import { DAY_MS, HOUR_MS } from '../../constants/time';
import { insertContactConversation, setConversationColumn } from '../../db/conversations';

export const MUTE_DURATIONS_MS = { eightHours: 8 * HOUR_MS, week: 7 * DAY_MS, always: Infinity };
/** The `mutedUntil` of a permanent mute: the maximum value of a Date. */
export const MAX_MUTED_UNTIL = 8.64e15;

function saveColumn({ database }, conversationId, column, value) {
  return database.runInTransaction(async (tx) => {
    // A direct conversation has no row before its first message.
    if (value !== null) await insertContactConversation(tx, conversationId);
    await setConversationColumn(tx, conversationId, column, value);
  });
}

/** A blank `text` removes the draft. */
export function saveDraft(context, conversationId, text) {
  return saveColumn(context, conversationId, 'draft', text.trim() === '' ? null : text);
}

export function muteConversation(context, conversationId, durationMs) {
  const mutedUntil = Math.min(context.clock.now() + durationMs, MAX_MUTED_UNTIL);
  return saveColumn(context, conversationId, 'mutedUntil', mutedUntil);
}

export function unmuteConversation(context, conversationId) {
  return saveColumn(context, conversationId, 'mutedUntil', null);
}

export function setConversationPinned(context, conversationId, isPinned) {
  return saveColumn(context, conversationId, 'pinnedAt', isPinned ? context.clock.now() : null);
}
