// A block exists only on this phone: neither the server nor the peer is told. Inbox enforces it.
import { endBlockedPeriod, startBlockedPeriod } from '../db/blocks';
import { deleteOutboxItemsOfKind } from '../db/outbox';
import { ItemKind } from '../messaging/constants';

export function blockContact({ calls, database, clock }, peerId) {
  // A blocked peer's signals are dropped, including the one that would end the call.
  calls.getCallWith(peerId)?.end('blocked');
  return database.runInTransaction(async (tx) => {
    await startBlockedPeriod(tx, peerId, clock.now());
    await deleteOutboxItemsOfKind(tx, { peerId, conversationId: peerId, kind: ItemKind.READ });
  });
}

export async function unblockContact({ database, clock, inbox }, peerId) {
  await database.runInTransaction((tx) => endBlockedPeriod(tx, peerId, clock.now()));
  // The peer still awaits a reply. While offline, the relay's hint causes this request later.
  await inbox.requestEnvelopes([peerId]);
}
