import { deleteCall, insertCall, updateCall } from '../db/calls';
import { insertConversation } from '../db/conversations';
import { appendSystemMessage } from '../messaging/history';

// Bounds what the log loses if the app is killed during a call.
const SAVE_INTERVAL_SECONDS = 10;
const MISSED_REASONS = [null, 'hungUp', 'busy', 'unanswered', 'unreachable'];

/** Returns the call's state in the log. One in progress is stored as if it had ended now. */
function getLogState({ connectedAt, endReason }) {
  if (connectedAt !== null) return 'ended';
  if (endReason === 'declined') return 'declined';
  return MISSED_REASONS.includes(endReason) ? 'missed' : 'failed';
}

/** Shows a missed call in its chat. */
async function announceMissedCall({ clock, visibility }, tx, { peerId, media }) {
  const isUnread = !visibility.isConversationVisible(peerId);
  const details = { type: media === 'video' ? 'missedVideoCall' : 'missedVoiceCall' };
  await insertConversation(tx, { id: peerId, type: 'direct' });
  const message = { conversationId: peerId, senderId: peerId, details, isUnread };
  await appendSystemMessage(tx, message, clock.now());
}

/** Logs `{ id, peerId, media, startedAt }`, a call that never rang here, once per id. */
export async function saveMissedCall(context, tx, call) {
  const isNew = await insertCall(tx, { ...call, direction: 'in', state: 'missed' });
  if (isNew) await announceMissedCall(context, tx, call);
}

async function saveSnapshot(tx, snapshot) {
  if (snapshot.endReason === 'merged') {
    await deleteCall(tx, snapshot.id);
    return;
  }
  const row = { ...snapshot, state: getLogState(snapshot) };
  await insertCall(tx, row);
  await updateCall(tx, row);
}

/** Keeps the log entry of `call` up to date. */
export function bindCallToLog(context, call) {
  const { database, tasks } = context;
  const runWrite = (operation) =>
    database.runInTransaction(operation).catch((error) => tasks.reportError(error));
  let savedSnapshot;

  function saveCall() {
    const { snapshot } = call;
    savedSnapshot = snapshot;
    runWrite((tx) => saveSnapshot(tx, snapshot));
  }

  saveCall();
  call.on('change', () => {
    const { state, durationSec } = call.snapshot;
    const isDue = durationSec - savedSnapshot.durationSec >= SAVE_INTERVAL_SECONDS;
    if (isDue || call.isEnded || state !== savedSnapshot.state) saveCall();
  });
  call.on('ended', () => {
    const { snapshot } = call;
    if (snapshot.direction === 'in' && getLogState(snapshot) === 'missed') {
      runWrite((tx) => announceMissedCall(context, tx, snapshot));
    }
  });
}
