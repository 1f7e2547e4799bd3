import { STATE_TIMEOUT_MS, SUPERSEDE_TIMEOUT_MS } from './constants';
import { listMemberIds } from './group-state';
import { sendVersion } from './outgoing-items';
import { getMissingRevision, saveMissingRevision } from '../../db/missing-group-revisions';

/**
 * Advances an admin's wait for the state of the server's `version`, and returns the time until its
 * next step. The state is usually in flight, so the members are queried only after a timeout.
 * Zero means that the wait is over, and the admin may supersede the revision.
 */
export async function advanceWaitForState(context, tx, group, version) {
  const { clock, groups, identity } = context;
  const now = clock.now();
  const startWait = (hasQueriedMembers) =>
    saveMissingRevision(tx, { groupId: group.id, version, waitingSince: now, hasQueriedMembers });
  const getRemainingMs = (since, timeoutMs) => Math.max(0, timeoutMs - Math.abs(now - since));

  const missing = await getMissingRevision(tx, group.id, version);
  if (!missing) {
    await startWait(false);
    return STATE_TIMEOUT_MS;
  }
  const timeoutMs = missing.hasQueriedMembers ? SUPERSEDE_TIMEOUT_MS : STATE_TIMEOUT_MS;
  const remainingMs = Math.max(
    getRemainingMs(missing.waitingSince, timeoutMs),
    // A phone that spent the wait offline first receives what its peers hold for it.
    getRemainingMs(groups.connectedAt, STATE_TIMEOUT_MS),
  );
  if (remainingMs > 0 || missing.hasQueriedMembers) return remainingMs;
  await sendVersion(context, tx, group.state, listMemberIds(group, identity.userId));
  await startWait(true);
  return SUPERSEDE_TIMEOUT_MS;
}
