import { findMember } from './group-state';
import { appendNotice } from './notices';
import { sendLeave, sendVersion } from './outgoing-items';
import { deleteStateSourcesOfPeer } from '../../db/group-state-sources';
import { listGroupsOfMember } from '../../db/groups';

/** Tells the new phone of `peerId` about each shared group, so that it can request the state. */
export async function announceSharedGroups(context, tx, peerId) {
  await deleteStateSourcesOfPeer(tx, peerId);
  for (const group of await listGroupsOfMember(tx, peerId)) {
    if (findMember(group, context.identity.userId)) {
      await sendVersion(context, tx, group.state, [peerId]);
      await appendNotice(context, tx, group.id, { type: 'keyChanged', actorId: peerId });
    } else {
      await sendLeave(context, tx, group.state, [peerId]);
    }
  }
}
