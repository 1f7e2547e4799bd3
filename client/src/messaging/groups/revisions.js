// Commits an admin's changes. Callers hold the group's queue, so its state cannot change meanwhile.
import { holdItem } from './admission';
import { STATE_TIMEOUT_MS } from './constants';
import { GroupError } from './errors';
import { applyDelta, isEmptyDelta, listAdminIds, planDelta } from './group-state';
import { verifyHeldStates } from './held-states';
import { installState } from './install-state';
import { advanceWaitForState } from './missing-revision';
import { distributeRevision } from './outgoing-items';
import { computeStateHash, encodeScope, encodeState } from './state-codec';
import { commitRevision, fetchLatestRevision } from '../../api/groups';
import { getGroup } from '../../db/groups';
import { ItemKind } from '../constants';

/** Commits, installs and distributes `state`. `delta`, if any, leads to it from the previous version. */
async function commitState(context, state, delta) {
  const { database, http, identity } = context;
  const proposal = {
    peerId: identity.userId,
    kind: ItemKind.GROUP_STATE,
    scope: encodeScope(state),
    fields: encodeState(state),
  };
  // If the response is lost, verifyHeldStates finds out whether the server stored the revision.
  await database.runInTransaction((tx) => holdItem(context, tx, proposal));
  const body = { stateHash: computeStateHash(state), adminIds: listAdminIds(state) };
  await commitRevision(http, state, body);
  await database.runInTransaction(async (tx) => {
    await distributeRevision(context, tx, state, delta);
    await installState(context, tx, state);
  });
}

export async function commitFirstState(context, state) {
  try {
    await commitState(context, state, null);
  } catch (error) {
    if (error.code !== 'revision_conflict') throw error;
    // Only this phone knows the group id, so a late or repeated request of its own came first.
    await verifyHeldStates(context, state.groupId);
    if (!(await getGroup(context.database, state.groupId))) throw error;
  }
}

/** Returns `group` without the admins whom the server's `latest` revision no longer lists. */
function excludeFormerAdmins(group, latest) {
  const isCurrent = ({ userId, role }) => role !== 'admin' || latest.adminIds.includes(userId);
  return { ...group, members: group.members.filter(isCurrent) };
}

async function maySupersede(context, group, version) {
  const remainingMs = await context.database.runInTransaction((tx) =>
    advanceWaitForState(context, tx, group, version),
  );
  if (remainingMs > 0) context.groups.scheduleSyncAfter(group.id, remainingMs);
  return remainingMs === 0;
}

/**
 * Commits `change` as the next revision. Returns false if it has to wait for a newer state, and
 * throws if it is refused.
 */
export async function commitChange(context, groupId, change) {
  const { database, http, identity } = context;
  const latest = await fetchLatestRevision(http, groupId);
  const group = excludeFormerAdmins(await getGroup(database, groupId), latest);
  if (latest.adminIds.length === 0 && group.members[0]?.userId !== identity.userId) {
    throw new GroupError('not_group_admin');
  }
  const isSuperseding = latest.version > group.state.version;
  if (isSuperseding && !(await maySupersede(context, group, latest.version))) return false;

  // The revision that is superseded may be the one that promoted this user.
  const promotedIds = [identity.userId, ...(change.promotedIds ?? [])];
  const delta = planDelta(group, { ...change, promotedIds });
  if (isEmptyDelta(delta) && !isSuperseding) return true;
  const revision = { version: latest.version + 1, authorId: identity.userId };
  try {
    await commitState(
      context,
      applyDelta(group.state, delta, revision),
      isSuperseding ? null : delta,
    );
    return true;
  } catch (error) {
    if (error.code !== 'revision_conflict') throw error;
  }
  // The conflicting revision is this phone's own if the network stack repeated the request.
  await verifyHeldStates(context, groupId);
  context.groups.scheduleSyncAfter(groupId, STATE_TIMEOUT_MS);
  return false;
}
