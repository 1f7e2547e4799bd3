// A held item was acknowledged, and waits for the server's hash or for a newer group state.
import { decode, encode } from '@msgpack/msgpack';

export function insertHeldItem(db, { groupId, version, item, heldAt }) {
  return db.run(
    'INSERT INTO heldGroupItems (groupId, version, kind, item, heldAt) VALUES (?, ?, ?, ?, ?)',
    [groupId, version, item.kind, encode(item).slice(), heldAt],
  );
}

/** Returns `{ id, version, item, heldAt }` in the order of arrival. */
export async function listHeldItems(db, groupId) {
  const rows = await db.getAll(
    'SELECT id, version, item, heldAt FROM heldGroupItems WHERE groupId = ? ORDER BY id',
    [groupId],
  );
  return rows.map((row) => ({ ...row, item: decode(row.item) }));
}

export function deleteHeldItem(db, id) {
  return db.run('DELETE FROM heldGroupItems WHERE id = ?', [id]);
}

/** Items of `exceptKinds` are kept if their group is known. Anyone can name an unknown one. */
export function deleteItemsHeldBefore(db, time, exceptKinds) {
  return db.run(
    `DELETE FROM heldGroupItems WHERE heldAt < ?
       AND (kind NOT IN (SELECT value FROM json_each(?))
         OR groupId NOT IN (SELECT id FROM groupStates))`,
    [time, JSON.stringify(exceptKinds)],
  );
}
