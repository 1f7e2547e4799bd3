import { scheduleChange } from './departures';
import { listAdminIds } from './group-state';
import { getGroup } from '../../db/groups';

/**
 * Requests the admin role when the longest-standing member posts in a group that has no admin, once
 * per group and run. The role can pass to a member who has left and deleted the account.
 */
export function attachAdminRecovery(context) {
  const { database, events, identity, tasks } = context;
  const requestedGroupIds = new Set();

  async function requestAdminRole(groupId) {
    const group = await getGroup(database, groupId);
    if (group?.members[0]?.userId !== identity.userId) return;
    if (listAdminIds(group).length > 0 || requestedGroupIds.has(groupId)) return;
    requestedGroupIds.add(groupId);
    const change = { purpose: 'recover' };
    await database.runInTransaction((tx) => scheduleChange(context, tx, groupId, change));
  }

  events.on('messageQueued', ({ conversationId }) =>
    tasks.run(() => requestAdminRole(conversationId)),
  );
}
