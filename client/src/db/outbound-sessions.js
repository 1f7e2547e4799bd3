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
