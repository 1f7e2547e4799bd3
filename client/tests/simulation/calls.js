import { placeCall } from '../../src/calls/outgoing-calls';
import { SECOND_MS } from '../../src/constants/time';
import { listCalls } from '../../src/db/calls';

/** Long enough for any exchange of signals, and shorter than every timeout. */
export const SETTLE_MS = 8 * SECOND_MS;

export const getCall = (phone) => phone.context.calls.current;
export const getSnapshot = (phone) => getCall(phone)?.snapshot;
export const getPeerConnection = (phone) => phone.adapters.webRtc.peerConnections.at(-1);
export const listLoggedCalls = (phone) => listCalls(phone.context.database);

/** Returns whether the phone's encoder has a camera and a description that lets it send. */
export function isSendingVideo(phone) {
  const peerConnection = getPeerConnection(phone);
  const isAllowed = /m=video[^]*a=(sendrecv|recvonly)/.test(peerConnection.remoteDescription.sdp);
  return isAllowed && peerConnection.getTransceivers()[1].sender.track !== null;
}

export async function startRinging(simulation, caller, callee, media = 'voice') {
  placeCall(caller.context, callee.userId, media);
  await simulation.advanceTime(SETTLE_MS);
}

export async function establishCall(simulation, caller, callee, media = 'voice') {
  await startRinging(simulation, caller, callee, media);
  getCall(callee).accept({ withVideo: media === 'video' });
  await simulation.advanceTime(SETTLE_MS);
}
