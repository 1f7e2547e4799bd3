// `contacts.blockedAt` is the start of a current block. `blockedPeriods` holds the ended ones.

// A block covers every account of a number, so deleting an account does not end it.
const HAS_PEER_NUMBER = 'phoneE164 = (SELECT phoneE164 FROM contacts WHERE userId = ?)';

export async function isPeerBlocked(db, peerId) {
  const row = await db.getFirst(
    'SELECT 1 FROM contacts WHERE userId = ? AND blockedAt IS NOT NULL',
    [peerId],
  );
  return row !== null;
}

/** Returns the latest account of each blocked number. */
export function listBlockedContacts(db) {
  return db.getAll(
    `SELECT *, MAX(fetchedAt) AS fetchedAt FROM contacts
     WHERE blockedAt IS NOT NULL GROUP BY phoneE164`,
  );
}

export async function excludeBlockedPeers(db, peerIds) {
  const rows = await db.getAll('SELECT userId FROM contacts WHERE blockedAt IS NOT NULL');
  const blockedIds = new Set(rows.map((row) => row.userId));
  return peerIds.filter((peerId) => !blockedIds.has(peerId));
}

export function startBlockedPeriod(db, peerId, now) {
  return db.run(
    `UPDATE contacts SET blockedAt = ? WHERE ${HAS_PEER_NUMBER} AND blockedAt IS NULL`,
    [now, peerId],
  );
}

export async function endBlockedPeriod(tx, peerId, now) {
  await tx.run(
    `INSERT INTO blockedPeriods (peerId, startedAt, endedAt)
     SELECT userId, blockedAt, ? FROM contacts WHERE ${HAS_PEER_NUMBER} AND blockedAt IS NOT NULL`,
    [now, peerId],
  );
  await tx.run(`UPDATE contacts SET blockedAt = NULL WHERE ${HAS_PEER_NUMBER}`, [peerId]);
}

/**
 * Whether `sentAt` falls in an ended block of `peerId`. A period that ends after `now` is ignored:
 * the clock was set back, so new items would match it.
 */
export async function wasSentWhileBlocked(db, { peerId, sentAt }, now) {
  const row = await db.getFirst(
    `SELECT 1 FROM blockedPeriods
     WHERE peerId = ? AND ? BETWEEN startedAt AND endedAt AND endedAt <= ?`,
    [peerId, sentAt, now],
  );
  return row !== null;
}
