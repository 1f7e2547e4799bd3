// Decides whether an item that names a group is applied, held for a newer state, or dropped.
import { STATE_KINDS } from './constants';
import { findMember } from './group-state';
import { sendLeave } from './outgoing-items';
import { decodeScope } from './state-codec';
import { saveGroupConversation } from '../../db/conversations';
import { saveStateSource } from '../../db/group-state-sources';
import { getGroup } from '../../db/groups';
import { deleteHeldItem, insertHeldItem, listHeldItems } from '../../db/held-group-items';
import { ItemKind } from '../constants';
import { assertField } from '../item-codec';

/** Returns the item's `{ groupId, version }`, this phone's `group`, and whether the item `isNewer`. */
export async function readScope(tx, item) {
  const scope = decodeScope(item.scope);
  assertField(scope, 'scope');
  const group = await getGroup(tx, scope.groupId);
  return { ...scope, group, isNewer: scope.version > (group?.state.version ?? 0) };
}

/** As readScope. If the sender has a newer state, also schedules a request for it. */
export async function trackScope(context, tx, item) {
  const scope = await readScope(tx, item);
  if (scope.isNewer) {
    await saveStateSource(tx, { ...scope, peerId: item.peerId });
    tx.afterCommit(() => context.groups.scheduleSync(scope.groupId));
  }
  return scope;
}

export function holdItem({ clock }, tx, item) {
  return insertHeldItem(tx, { ...decodeScope(item.scope), item, heldAt: clock.now() });
}

/** Returns the id of the item's group if both phones' users are members, and null otherwise. */
export async function admitGroupItem(context, tx, item) {
  if (!decodeScope(item.scope)) return null;
  const { group, isNewer } = await trackScope(context, tx, item);
  const ownMember = findMember(group, context.identity.userId);
  if (ownMember && findMember(group, item.peerId)) {
    await saveGroupConversation(tx, group.id);
    return group.id;
  }
  if (isNewer) await holdItem(context, tx, item);
  if (group && !ownMember && item.kind === ItemKind.MESSAGE) {
    await sendLeave(context, tx, group.state, [item.peerId]);
  }
  return null;
}

/** Applies the held items whose sender `group` now lists, and drops those that no state can admit. */
export async function releaseHeldItems(context, tx, group) {
  const isOwnUserMember = Boolean(findMember(group, context.identity.userId));
  for (const { id, version, item } of await listHeldItems(tx, group.id)) {
    const sender = findMember(group, item.peerId);
    const wasSentAsMember = sender && sender.joinedVersion <= version;
    const isApplicable = isOwnUserMember && wasSentAsMember && !STATE_KINDS.includes(item.kind);
    if (isApplicable || version <= group.state.version) await deleteHeldItem(tx, id);
    if (isApplicable) await context.inbox.applyItem(tx, item);
  }
}
