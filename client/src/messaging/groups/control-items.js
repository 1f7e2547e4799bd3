// The handlers of the items that keep rosters equal.
import { holdItem, readScope, trackScope } from './admission';
import { excludeMember } from './departures';
import { findMember } from './group-state';
import { sendState, sendVersion } from './outgoing-items';
import { isVersion } from './state-codec';
import { ItemKind } from '../constants';
import { assertField } from '../item-codec';

/** The server's hash is fetched outside the envelope's transaction, so every state is held first. */
async function holdForVerification(context, tx, item, { groupId, isNewer }) {
  if (!isNewer) return;
  await holdItem(context, tx, item);
  tx.afterCommit(() => context.groups.scheduleSync(groupId));
}

async function applyStateItem(context, tx, item) {
  await holdForVerification(context, tx, item, await readScope(tx, item));
}

async function applyDeltaItem(context, tx, item) {
  await holdForVerification(context, tx, item, await trackScope(context, tx, item));
}

/** Returns this phone's state if it lists the item's sender and is newer than the sender's. */
async function findNewerState(context, tx, item) {
  const { group, version } = await trackScope(context, tx, item);
  const state = group?.state;
  return findMember(state, item.peerId) && state.version > version ? state : null;
}

async function applyStateRequestItem(context, tx, item) {
  const state = await findNewerState(context, tx, item);
  if (state) await sendState(context, tx, state, [item.peerId]);
}

async function applyVersionItem(context, tx, item) {
  const state = await findNewerState(context, tx, item);
  if (state) await sendVersion(context, tx, state, [item.peerId]);
}

async function applyLeaveItem(context, tx, item) {
  const { group, version, isNewer } = await trackScope(context, tx, item);
  const [joinedVersion] = item.fields;
  assertField(isVersion(joinedVersion) && joinedVersion <= version, 'joinedVersion');
  if (findMember(group?.state, item.peerId)) {
    await excludeMember(context, tx, group, { userId: item.peerId, joinedVersion });
  } else if (isNewer) {
    await holdItem(context, tx, item);
  }
}

export const CONTROL_ITEM_HANDLERS = new Map([
  [ItemKind.GROUP_STATE, applyStateItem],
  [ItemKind.GROUP_DELTA, applyDeltaItem],
  [ItemKind.GROUP_STATE_REQUEST, applyStateRequestItem],
  [ItemKind.GROUP_VERSION, applyVersionItem],
  [ItemKind.GROUP_LEAVE, applyLeaveItem],
]);
