import { excludeDeletedAccount } from './departures';
import { expireGroupItems } from './expiry';
import { listMemberIds } from './group-state';
import { verifyHeldStates } from './held-states';
import { commitPendingChanges } from './pending-changes';
import { requestNewerState } from './state-requests';
import { DAY_MS, SECOND_MS } from '../../constants/time';
import { getGroup, listUnsettledGroupIds } from '../../db/groups';
import { getBackoffMs } from '../../utils/backoff';
import { KeyedQueue } from '../../utils/keyed-queue';

async function fetchMemberProfiles(context, groupId) {
  const { database, directory } = context;
  const group = await getGroup(database, groupId);
  if (!group) return;
  for (const userId of await directory.fetchUnknownProfiles(listMemberIds(group))) {
    await database.runInTransaction((tx) => excludeDeletedAccount(context, tx, userId));
  }
}

/**
 * Runs the group work that needs the server, one task per group at a time. The work itself is
 * stored in the database, so each connect resumes it.
 */
export class GroupSynchronizer {
  connectedAt = 0;
  #context;
  #queue = new KeyedQueue();
  #scheduledGroupIds = new Set();
  #failureCounts = new Map();
  #syncTimers = new Map();
  #expiryTimer = null;

  constructor(context) {
    this.#context = context;
    context.connection.on('connect', () => this.#handleConnect());
    context.connection.on('disconnect', () => this.#cancelTimers());
  }

  /** Runs `task` after the group's earlier tasks. If it fails, a later sync completes its work. */
  async runExclusively(groupId, task) {
    try {
      await this.#queue.runTask(groupId, task);
      this.#failureCounts.delete(groupId);
    } catch (error) {
      const failureCount = (this.#failureCounts.get(groupId) ?? 0) + 1;
      this.#failureCounts.set(groupId, failureCount);
      const retryAfterMs = (error.retryAfterSeconds ?? 0) * SECOND_MS;
      this.scheduleSyncAfter(groupId, Math.max(getBackoffMs(failureCount), retryAfterMs));
      throw error;
    }
  }

  scheduleSync(groupId) {
    if (this.#scheduledGroupIds.has(groupId)) return;
    this.#scheduledGroupIds.add(groupId);
    this.#context.tasks.run(() => this.runExclusively(groupId, () => this.#syncGroup(groupId)));
  }

  /** An earlier timer takes precedence: its sync sets the timers that are still needed. */
  scheduleSyncAfter(groupId, delayMs) {
    const { clock, connection } = this.#context;
    const dueAt = clock.now() + delayMs;
    const current = this.#syncTimers.get(groupId);
    if (!connection.isConnected || current?.dueAt <= dueAt) return;
    clock.clearTimeout(current?.timer);
    const handleTimeout = () => {
      this.#syncTimers.delete(groupId);
      this.scheduleSync(groupId);
    };
    this.#syncTimers.set(groupId, { dueAt, timer: clock.setTimeout(handleTimeout, delayMs) });
  }

  async #syncGroup(groupId) {
    const context = this.#context;
    this.#scheduledGroupIds.delete(groupId);
    if (!context.connection.isConnected) return;
    await verifyHeldStates(context, groupId);
    await context.database.runInTransaction((tx) => requestNewerState(context, tx, groupId));
    await commitPendingChanges(context, groupId);
    await fetchMemberProfiles(context, groupId);
  }

  #handleConnect() {
    const { clock, database, tasks } = this.#context;
    this.connectedAt = clock.now();
    this.#expireItemsDaily();
    tasks.run(async () => {
      for (const groupId of await listUnsettledGroupIds(database)) this.scheduleSync(groupId);
    });
  }

  #expireItemsDaily() {
    const { clock, tasks } = this.#context;
    tasks.run(() => expireGroupItems(this.#context));
    this.#expiryTimer = clock.setTimeout(() => this.#expireItemsDaily(), DAY_MS);
  }

  #cancelTimers() {
    const { clock } = this.#context;
    clock.clearTimeout(this.#expiryTimer);
    for (const { timer } of this.#syncTimers.values()) clock.clearTimeout(timer);
    this.#syncTimers.clear();
  }
}
