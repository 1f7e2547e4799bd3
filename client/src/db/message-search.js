import { MESSAGE_PREVIEW_JSON } from './conversations';
import { normalizeSearchText } from '../utils/search-text';

/** Stores the folded text or caption and file name. Call it whenever `body` or `details` changes. */
export function saveSearchText(db, { id, body, details }) {
  const text = [details?.fileName, body].filter(Boolean).map(normalizeSearchText).join('\n');
  return db.run('UPDATE messages SET searchText = ? WHERE id = ?', [text || null, id]);
}

/**
 * Returns up to `limit` `{ conversation, message }` pairs whose message contains `query`, latest
 * arrival first. That order needs no sorting, so the scan stops at `limit`.
 */
export async function searchMessages(db, query, limit) {
  const searchText = normalizeSearchText(query).trim();
  if (searchText === '') return [];
  const rows = await db.getAll(
    `SELECT c.id, type, title, phoneE164, displayName, addressBookName, avatarRef, m.body,
       ${MESSAGE_PREVIEW_JSON} AS message
     FROM messages m
     CROSS JOIN conversations c ON c.id = m.conversationId
     LEFT JOIN contacts ON userId = c.id
     WHERE instr(m.searchText, ?) > 0
     ORDER BY m.rowid DESC LIMIT ?`,
    [searchText, limit],
  );
  return rows.map(({ message, body, ...conversation }) => ({
    conversation,
    message: { ...JSON.parse(message), body },
  }));
}
