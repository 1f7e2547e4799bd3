// A pending change is a user's change, or has a `purpose`:
//   'leave': this admin has left, and the next revision omits them.
//   'recover': the group may lack an admin who holds its latest state.
import { broadcastDeparture } from './departures';
import { isRefusal } from './errors';
import { appendNotice } from './notices';
import { commitChange } from './revisions';
import { fetchLatestRevision } from '../../api/groups';
import { getGroup } from '../../db/groups';
import {
  deletePendingChange,
  listPendingChanges,
  savePendingChange,
  setPendingChangeError,
} from '../../db/pending-group-changes';

async function handleRefusal(context, tx, { id, groupId, change }, errorCode) {
  if (change.purpose) {
    await deletePendingChange(tx, id);
    if (change.purpose === 'leave')
      await broadcastDeparture(context, tx, await getGroup(tx, groupId));
    return;
  }
  const isStillPending = (await setPendingChangeError(tx, id, errorCode)) > 0;
  if (isStillPending && errorCode === 'group_full') {
    await appendNotice(context, tx, groupId, { type: 'full', userIds: change.addedIds });
  }
}

/** An admin without the latest state leaves as any member does. The only admin still passes the role on. */
async function leaveWithoutRevision(context, { id, groupId }) {
  const { adminIds } = await fetchLatestRevision(context.http, groupId);
  await context.database.runInTransaction(async (tx) => {
    await deletePendingChange(tx, id);
    await broadcastDeparture(context, tx, await getGroup(tx, groupId));
    if (adminIds.length === 1) await savePendingChange(tx, groupId, { purpose: 'recover' });
  });
}

/** Commits the group's pending changes in order, until one has to wait for a newer state. */
export async function commitPendingChanges(context, groupId) {
  const { database } = context;
  const pendingChanges = await listPendingChanges(database, groupId);
  for (const pending of pendingChanges.filter(({ errorCode }) => errorCode === null)) {
    try {
      if (!(await commitChange(context, groupId, pending.change))) {
        if (pending.change.purpose === 'leave') await leaveWithoutRevision(context, pending);
        return;
      }
      await deletePendingChange(database, pending.id);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await database.runInTransaction((tx) => handleRefusal(context, tx, pending, error.code));
    }
  }
}
