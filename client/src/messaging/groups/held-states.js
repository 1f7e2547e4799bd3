// Verifies received states. The server's hash stops a non-admin, and the sender check stops the
// operator.
import { STATE_KINDS } from './constants';
import { applyDelta, findMember } from './group-state';
import { installState } from './install-state';
import { listNamedUserIds, listNotices } from './notices';
import { distributeRevision } from './outgoing-items';
import {
  assertRoster,
  computeStateHash,
  decodeDelta,
  decodeScope,
  decodeState,
} from './state-codec';
import { fetchRevisionHash } from '../../api/groups';
import { MINUTE_MS } from '../../constants/time';
import { getGroup } from '../../db/groups';
import { deleteHeldItem, listHeldItems } from '../../db/held-group-items';
import { ItemKind } from '../constants';
import { MalformedItemError } from '../item-codec';

// TCP can deliver a request for this long after the app has seen it fail.
const MAX_REQUEST_DELAY_MS = 15 * MINUTE_MS;

/** Returns the state that `item` describes, or null for a delta whose previous version is missing. */
function buildState(group, { kind, scope, fields, peerId }) {
  const { groupId, version } = decodeScope(scope);
  if (kind === ItemKind.GROUP_DELTA && group?.state.version !== version - 1) return null;
  const state =
    kind === ItemKind.GROUP_DELTA
      ? applyDelta(group.state, decodeDelta(fields), { version, authorId: peerId })
      : decodeState({ groupId, version }, fields);
  assertRoster(state);
  return state;
}

function isAcceptable({ group, state, senderId, ownId }) {
  if (findMember(group?.state, senderId)) return true;
  return !findMember(group, ownId) && Boolean(findMember(state, ownId));
}

/** Returns `{ id, heldAt, state, senderId }` for the oldest held state that passes the sender check. */
async function findAcceptableState({ database, identity }, groupId, group, skippedIds) {
  const heldStates = (await listHeldItems(database, groupId))
    .filter(({ id, item }) => STATE_KINDS.includes(item.kind) && !skippedIds.has(id))
    .sort((first, second) => first.version - second.version);
  for (const { id, heldAt, item } of heldStates) {
    try {
      const candidate = { id, heldAt, state: buildState(group, item), senderId: item.peerId };
      if (candidate.state && isAcceptable({ ...candidate, group, ownId: identity.userId })) {
        return candidate;
      }
    } catch (error) {
      if (!(error instanceof MalformedItemError)) throw error;
      await deleteHeldItem(database, id);
    }
  }
  return null;
}

async function acceptState(context, group, { state, senderId }) {
  const { database, directory, identity } = context;
  const notices = listNotices(group, state, identity.userId);
  await directory.fetchUnknownProfiles(notices.flatMap(listNamedUserIds));
  await database.runInTransaction(async (tx) => {
    // This phone committed the revision, and never saw the server's response.
    if (senderId === identity.userId) await distributeRevision(context, tx, state, null);
    await installState(context, tx, state);
  });
}

/** Returns whether the state is this phone's own, and its request may still reach the server. */
function mayStillBeCommitted({ clock, identity }, { senderId, heldAt }) {
  return senderId === identity.userId && Math.abs(clock.now() - heldAt) < MAX_REQUEST_DELAY_MS;
}

/** Installs each held state that is acceptable and matches the server's revision. */
export async function verifyHeldStates(context, groupId) {
  const { database, http } = context;
  const skippedIds = new Set();
  for (;;) {
    const group = await getGroup(database, groupId);
    const candidate = await findAcceptableState(context, groupId, group, skippedIds);
    if (!candidate) return;
    const serverHash = await fetchRevisionHash(http, candidate.state);
    if (serverHash === computeStateHash(candidate.state)) {
      await acceptState(context, group, candidate);
    } else if (!serverHash && mayStillBeCommitted(context, candidate)) {
      skippedIds.add(candidate.id);
    } else {
      await deleteHeldItem(database, candidate.id);
    }
  }
}
