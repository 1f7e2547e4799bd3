import { saveMissedCall } from './call-log';
import { PeerCall } from './peer-call';
import { openSignal, sendSignal } from './signal-envelope';
import { EnvelopeType, getEnvelopeType, REJECT_ENVELOPE } from '../crypto/envelope';
import { getCall } from '../db/calls';

const END_REASONS_BY_LOG_STATE = { ended: 'hungUp', declined: 'declined', missed: 'unanswered' };

function getOfferFields({ callId, peerId, flags }) {
  return { id: callId, peerId, direction: 'in', media: flags.isCameraOn ? 'video' : 'voice' };
}

function createIncomingCall(context, offer) {
  const call = new PeerCall(context, getOfferFields(offer));
  call.applySignal(offer);
  return call;
}

/** When two users call each other, the call of the lower user id goes ahead. */
function mergeCrossedCalls(context, ownCall, offer) {
  if (context.identity.userId < offer.peerId) return;
  const { isMuted, video } = ownCall.snapshot;
  ownCall.end('merged');
  const call = createIncomingCall(context, offer);
  call.setMuted(isMuted);
  call.accept({ withVideo: video.isCameraOn });
  context.calls.showCall(call);
}

/** Returns the reply to the first offer of a call. */
async function handleNewOffer(context, offer) {
  const { calls, clock, database } = context;
  const { callId, peerId } = offer;
  const ownCall = calls.getCallWith(peerId);
  // A peer that calls again has left the earlier call, and its end signal was lost.
  if (ownCall && !ownCall.isAwaitingAnswer) ownCall.end('connectionLost');
  if (ownCall?.isAwaitingAnswer) {
    mergeCrossedCalls(context, ownCall, offer);
  } else if (calls.isInProgress) {
    const missedCall = { ...getOfferFields(offer), startedAt: clock.now() };
    await database.runInTransaction((tx) => saveMissedCall(context, tx, missedCall));
    return { kind: 'end', callId, reason: 'busy' };
  } else {
    calls.showCall(createIncomingCall(context, offer));
  }
  return { kind: 'ringing', callId };
}

/** Applies `signal`, and returns this phone's own latest signal for that call, if it has one. */
async function dispatchSignal(context, signal) {
  const { kind, callId, peerId, direction } = signal;
  const call = context.calls.getCallWith(peerId);
  if (call?.id === callId && call.snapshot.direction === direction) {
    call.applySignal(signal);
    return call.getSignal();
  }
  if (kind === 'end') return null;
  const loggedCall = await getCall(context.database, callId);
  if (kind === 'offer' && !loggedCall) return handleNewOffer(context, signal);
  return { kind: 'end', callId, reason: END_REASONS_BY_LOG_STATE[loggedCall?.state] ?? 'failed' };
}

/** Handles `call:offer`, for which the relay expects exactly one `msg:deliver`. */
export async function handleOfferEnvelope(context, peerId, envelope) {
  const signal = await openSignal(context, peerId, envelope);
  const reply = signal && (await dispatchSignal(context, signal));
  if (reply) await sendSignal(context, signal, 'msg:deliver', reply);
  else context.connection.sendEvent('msg:deliver', peerId, REJECT_ENVELOPE);
}

/** Handles the other relay events that can carry a signal. */
export async function handleSignalEnvelope(context, peerId, envelope) {
  const { calls } = context;
  if (getEnvelopeType(envelope) === EnvelopeType.REJECT) {
    calls.getCallWith(peerId)?.signals.handleReject();
    return;
  }
  const signal = await openSignal(context, peerId, envelope);
  const reply = signal && (await dispatchSignal(context, signal));
  if (reply?.kind === 'end') await sendSignal(context, signal, 'call:end', reply);
  else if (reply && signal.flags.needsReply) calls.getCallWith(peerId)?.signals.sendLatest();
}
