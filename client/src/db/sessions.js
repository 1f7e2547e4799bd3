export async function getSession(db, { peerId, direction, channel }) {
  const row = await db.getFirst(
    'SELECT * FROM sessions WHERE peerId = ? AND direction = ? AND channel = ?',
    [peerId, direction, channel],
  );
  if (!row) return null;
  return {
    sendChain: { key: row.sendKey, counter: row.sendCounter },
    receiveChain: { key: row.receiveKey, counter: row.receiveCounter },
    createdAt: row.createdAt,
  };
}

export function saveSession(db, { peerId, direction, channel }, session) {
  const { sendChain: send, receiveChain: receive, createdAt } = session;
  return db.run(
    `INSERT OR REPLACE INTO sessions
       (peerId, direction, channel, sendKey, sendCounter, receiveKey, receiveCounter, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [peerId, direction, channel, send.key, send.counter, receive.key, receive.counter, createdAt],
  );
}

export function deleteSessions(db, peerId) {
  return db.run('DELETE FROM sessions WHERE peerId = ?', [peerId]);
}

/** Returns how many of `peerIds` have an outbound session that is newer than `createdAfter`. */
export async function countOutboundSessions(db, peerIds, createdAfter) {
  const { sessionCount } = await db.getFirst(
    `SELECT COUNT(*) AS sessionCount FROM sessions
     WHERE peerId IN (SELECT value FROM json_each(?))
       AND direction = 'outbound' AND channel = 'stream' AND createdAt > ?`,
    [JSON.stringify(peerIds), createdAfter],
  );
  return sessionCount;
}
