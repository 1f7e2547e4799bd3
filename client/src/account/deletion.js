import { ApiError } from '../api/http-client';
import { SECOND_MS } from '../constants/time';
import { listOutboxPeers } from '../db/outbox';
import { leaveAllGroups } from '../messaging/groups/actions';
import { sleep } from '../utils/clock';

const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;
const DRAIN_POLL_INTERVAL_MS = 250;

async function waitForEmptyOutbox({ clock, database }) {
  for (let waitedMs = 0; waitedMs < DRAIN_TIMEOUT_MS; waitedMs += DRAIN_POLL_INTERVAL_MS) {
    if ((await listOutboxPeers(database)).length === 0) return;
    await sleep(clock, DRAIN_POLL_INTERVAL_MS);
  }
}

/**
 * Leaves every group, and gives connected members DRAIN_TIMEOUT_MS to receive that. The others
 * learn it from the relay when they next write. Offline, it rejects before leaving any group.
 */
export async function prepareAccountDeletion(context) {
  if (!context.connection.isConnected) throw new ApiError({ code: 'network' });
  await leaveAllGroups(context);
  await waitForEmptyOutbox(context);
}
