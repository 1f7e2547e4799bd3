/** Returns the ids of the dial-out calls whose final charge this phone has not received. */
export async function listUnsettledCallIds(db) {
  const rows = await db.getAll("SELECT id FROM calls WHERE media = 'pstn' AND costMinor IS NULL");
  return rows.map((row) => row.id);
}

export function saveCallCharge(db, id, { durationSec, costMinor, currency }) {
  return db.run('UPDATE calls SET durationSec = ?, costMinor = ?, currency = ? WHERE id = ?', [
    durationSec,
    costMinor,
    currency,
    id,
  ]);
}
