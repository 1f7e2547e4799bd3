// Queues the items that keep rosters equal.
import { findMember, listMemberIds } from './group-state';
import { encodeDelta, encodeScope, encodeState } from './state-codec';
import { getGroupDeparture } from '../../db/groups';
import { deleteOutboxItemsOfKind } from '../../db/outbox';
import { ItemKind } from '../constants';

async function enqueueGroupItem({ outbox }, tx, { state, peerIds, kind, fields = [] }) {
  const item = { kind, conversationId: state.groupId, scope: encodeScope(state), fields };
  for (const peerId of peerIds) await outbox.enqueueItem(tx, peerId, item);
}

/** As enqueueGroupItem, for a kind whose latest item makes the earlier ones redundant. */
async function replaceGroupItem(context, tx, item) {
  const { state, peerIds, kind } = item;
  for (const peerId of peerIds) {
    await deleteOutboxItemsOfKind(tx, { peerId, conversationId: state.groupId, kind });
  }
  await enqueueGroupItem(context, tx, item);
}

export function sendState(context, tx, state, peerIds) {
  const fields = encodeState(state);
  return replaceGroupItem(context, tx, { state, peerIds, kind: ItemKind.GROUP_STATE, fields });
}

export function sendVersion(context, tx, state, peerIds) {
  return replaceGroupItem(context, tx, { state, peerIds, kind: ItemKind.GROUP_VERSION });
}

/** @param state `{ groupId, version }`, with version 0 for an unknown group. */
export function sendStateRequest(context, tx, state, peerId) {
  const kind = ItemKind.GROUP_STATE_REQUEST;
  return replaceGroupItem(context, tx, { state, peerIds: [peerId], kind });
}

/** Tells `peerIds` that this user has left, if that is so. */
export async function sendLeave(context, tx, state, peerIds) {
  const departure = await getGroupDeparture(tx, state.groupId, context.identity.userId);
  if (!departure) return;
  const fields = [departure.joinedVersion];
  await replaceGroupItem(context, tx, { state, peerIds, kind: ItemKind.GROUP_LEAVE, fields });
}

/**
 * Sends this user's revision `state` to its members and to the member it removed. Those who were
 * members before get only `delta`, if there is one.
 */
export async function distributeRevision(context, tx, state, delta) {
  const peerIds = listMemberIds(state, context.identity.userId);
  const needsState = (peerId) =>
    !delta || findMember(state, peerId).joinedVersion === state.version;
  // Nobody answers a removed member's request, so a delta that it cannot apply would be useless.
  const removedIds = state.removedId ? [state.removedId] : [];
  await sendState(context, tx, state, [...peerIds.filter(needsState), ...removedIds]);
  if (!delta) return;
  await enqueueGroupItem(context, tx, {
    state,
    peerIds: peerIds.filter((peerId) => !needsState(peerId)),
    kind: ItemKind.GROUP_DELTA,
    fields: encodeDelta(delta),
  });
}
