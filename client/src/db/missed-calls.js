const UNSEEN_MISSED_CONDITION = "state = 'missed' AND direction = 'in' AND NOT isSeen";

export async function countUnseenMissedCalls(db) {
  const row = await db.getFirst(
    `SELECT COUNT(*) AS callCount FROM calls WHERE ${UNSEEN_MISSED_CONDITION}`,
  );
  return row.callCount;
}

export function markMissedCallsSeen(db) {
  return db.run(`UPDATE calls SET isSeen = 1 WHERE ${UNSEEN_MISSED_CONDITION}`);
}
