import { STATE_TIMEOUT_MS } from './constants';
import { sendStateRequest } from './outgoing-items';
import {
  deleteStateSource,
  listStateSources,
  markStateRequested,
} from '../../db/group-state-sources';
import { getGroup } from '../../db/groups';
import { deleteOutboxItemsOfKind } from '../../db/outbox';
import { ItemKind } from '../constants';

/** Requests the newer state from one peer that has it, and from the next after each timeout. */
export async function requestNewerState(context, tx, groupId) {
  const now = context.clock.now();
  const sources = await listStateSources(tx, groupId);
  const nextSource = sources.find(({ requestedAt }) => requestedAt === null);
  if (!nextSource) return;
  tx.afterCommit(() => context.groups.scheduleSyncAfter(groupId, STATE_TIMEOUT_MS));
  const isAwaitingState = sources.some(
    ({ requestedAt }) => requestedAt !== null && Math.abs(now - requestedAt) < STATE_TIMEOUT_MS,
  );
  if (isAwaitingState) return;
  const version = (await getGroup(tx, groupId))?.state.version ?? 0;
  await sendStateRequest(context, tx, { groupId, version }, nextSource.peerId);
  await markStateRequested(tx, nextSource, now);
}

/** Forgets the peers that have nothing newer than `version`, and the requests queued for them. */
export async function cancelStateRequests(tx, { groupId, version }) {
  const kind = ItemKind.GROUP_STATE_REQUEST;
  for (const source of await listStateSources(tx, groupId)) {
    if (source.version > version) continue;
    await deleteStateSource(tx, source);
    await deleteOutboxItemsOfKind(tx, { peerId: source.peerId, conversationId: groupId, kind });
  }
}
