/** Returns the next sequence number for `peerId`. The count is never reset. */
export async function allocateSequence(tx, peerId) {
  const { lastSequence } = await tx.getFirst(
    `INSERT INTO outboundStreams (peerId, lastSequence) VALUES (?, 1)
     ON CONFLICT DO UPDATE SET lastSequence = lastSequence + 1
     RETURNING lastSequence`,
    [peerId],
  );
  return lastSequence;
}
