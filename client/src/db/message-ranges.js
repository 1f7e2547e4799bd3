// A position is the `{ sortKey, rowId }` by which a conversation's messages sort. A range is
// `{ start, end }`, both inclusive. No query here reads rows outside its range or page.
import { parseMessageRow } from './messages';

export const PAGE_SIZE = 50;
export const MIN_POSITION = { sortKey: 0, rowId: 0 };
export const MAX_POSITION = { sortKey: Number.MAX_SAFE_INTEGER, rowId: 0 };

export function comparePositions(first, second) {
  return first.sortKey - second.sortKey || first.rowId - second.rowId;
}

/** Returns the position `distance` messages before the given one, or MIN_POSITION. */
export async function findEarlierPosition(
  db,
  conversationId,
  { sortKey, rowId },
  distance = PAGE_SIZE,
) {
  const position = await db.getFirst(
    `SELECT sortKey, rowid AS rowId FROM messages
     WHERE conversationId = ? AND (sortKey, rowid) < (?, ?)
     ORDER BY sortKey DESC, rowid DESC LIMIT 1 OFFSET ?`,
    [conversationId, sortKey, rowId, distance - 1],
  );
  return position ?? MIN_POSITION;
}

/** Returns the position one page after the given one, or MAX_POSITION. */
export async function findLaterPosition(db, conversationId, { sortKey, rowId }) {
  const position = await db.getFirst(
    `SELECT sortKey, rowid AS rowId FROM messages
     WHERE conversationId = ? AND (sortKey, rowid) > (?, ?)
     ORDER BY sortKey, rowid LIMIT 1 OFFSET ?`,
    [conversationId, sortKey, rowId, PAGE_SIZE - 1],
  );
  return position ?? MAX_POSITION;
}

/** Returns a page on each side of `messageId`, or the latest page if that is null or unknown. */
export async function findRangeAround(db, conversationId, messageId) {
  const target = await db.getFirst(
    'SELECT sortKey, rowid AS rowId FROM messages WHERE id = ? AND conversationId = ?',
    [messageId, conversationId],
  );
  return {
    start: await findEarlierPosition(db, conversationId, target ?? MAX_POSITION),
    end: target ? await findLaterPosition(db, conversationId, target) : MAX_POSITION,
  };
}

/** Returns the range's messages, oldest first. Each has the fields of its position. */
export async function listMessagesInRange(db, conversationId, { start, end }) {
  const rows = await db.getAll(
    `SELECT *, rowid AS rowId FROM messages
     WHERE conversationId = ? AND (sortKey, rowid) >= (?, ?) AND (sortKey, rowid) <= (?, ?)
     ORDER BY sortKey, rowid`,
    [conversationId, start.sortKey, start.rowId, end.sortKey, end.rowId],
  );
  return rows.map(parseMessageRow);
}

export async function countIncomingMessagesAfter(db, conversationId, { sortKey, rowId }) {
  const { messageCount } = await db.getFirst(
    `SELECT COUNT(*) AS messageCount FROM messages
     WHERE conversationId = ? AND (sortKey, rowid) > (?, ?) AND status IS NULL AND kind != 'system'`,
    [conversationId, sortKey, rowId],
  );
  return messageCount;
}

/** Returns `{ unreadCount, firstUnreadId, readPosition }`. Unread messages follow `readPosition`. */
export async function getUnreadSummary(db, conversationId) {
  const firstUnread = await db.getFirst(
    `SELECT id, sortKey, rowid AS rowId, COUNT(*) OVER () AS unreadCount
     FROM messages INDEXED BY unreadMessages
     WHERE conversationId = ? AND isUnread = 1 ORDER BY sortKey, rowid LIMIT 1`,
    [conversationId],
  );
  return {
    unreadCount: firstUnread?.unreadCount ?? 0,
    firstUnreadId: firstUnread?.id ?? null,
    readPosition: await findEarlierPosition(db, conversationId, firstUnread ?? MAX_POSITION, 1),
  };
}
