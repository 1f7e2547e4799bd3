import { enqueueMissedCall } from './missed-calls';
import { PeerCall } from './peer-call';
import { isPeerBlocked } from '../db/blocks';
import { getContact } from '../db/contacts';

/** Calls `peerId` with `media`, 'voice' or 'video', and returns the PeerCall. */
export function placeCall(context, peerId, media) {
  const { calls, connection, database, tasks } = context;
  const call = new PeerCall(context, { peerId, media, direction: 'out' });
  calls.showCall(call);
  call.on('ended', (endReason) => {
    const isMissed = ['hungUp', 'unanswered', 'unreachable'].includes(endReason);
    if (isMissed && call.isOfferUnanswered) {
      tasks.run(() => enqueueMissedCall(context, call.snapshot));
    }
  });
  if (connection.status === 'offline') call.end('offline');
  call.runTask(async () => {
    if (await isPeerBlocked(database, peerId)) call.end('blocked');
    if ((await getContact(database, peerId))?.isDeleted) call.end('accountDeleted');
  });
  call.dial();
  return call;
}
