import { CallManager } from './call-manager';
import { STATE_TIMEOUT_MS } from './call-states';
import { handleOfferEnvelope, handleSignalEnvelope } from './incoming-signals';
import { applyMissedCallItem } from './missed-calls';
import { PeerCall } from './peer-call';
import { ItemKind } from '../messaging/constants';

const SIGNAL_EVENTS = ['call:answer', 'call:ice', 'call:end', 'msg:deliver'];

function subscribeToSignals(context) {
  const { calls, inbox } = context;
  inbox.registerItemHandler(ItemKind.MISSED_CALL, applyMissedCallItem);
  inbox.subscribeToPeerEvent('call:offer', (...args) => handleOfferEnvelope(context, ...args));
  for (const event of SIGNAL_EVENTS) {
    inbox.subscribeToPeerEvent(event, (...args) => handleSignalEnvelope(context, ...args));
  }
  inbox.subscribeToPeerEvent('msg:request', (peerId) => {
    const call = calls.getCallWith(peerId);
    if (call?.isAwaitingAnswer) call.signals.sendLatest();
  });
}

/** Repeats the signals that a closed socket or a replaced session may have lost. */
function repeatLostSignals({ calls, clock, connection, events }) {
  let lastEnd = null;
  events.on('callEnded', () => (lastEnd = { call: calls.current, time: clock.now() }));
  connection.on('connect', () => {
    // After STATE_TIMEOUT_MS the peer has ended the call by itself.
    const isEndRecent = lastEnd && Math.abs(clock.now() - lastEnd.time) < STATE_TIMEOUT_MS;
    const call = calls.isInProgress ? calls.current : isEndRecent && lastEnd.call;
    if (call instanceof PeerCall) call.signals.sendLatest({ needsReply: true });
  });
  events.on('sessionEstablished', (peerId) => {
    calls.getCallWith(peerId)?.signals.sendLatest({ needsReply: true });
  });
}

function restartIceOnNetworkChange({ calls, events }) {
  let networkType = null;
  events.on('networkChanged', ({ isConnected, type }) => {
    const hasNewRoute = isConnected && type !== networkType;
    networkType = type;
    if (hasNewRoute && calls.current instanceof PeerCall) calls.current.restartIce();
  });
}

/** Adds `calls` to `context`. */
export function attachCalls(context) {
  const calls = new CallManager(context);
  context.calls = calls;
  subscribeToSignals(context);
  repeatLostSignals(context);
  restartIceOnNetworkChange(context);
  for (const event of ['keyChanged', 'accountDeleted']) {
    context.events.on(event, (peerId) => calls.getCallWith(peerId)?.end(event));
  }
  context.events.on('stop', () => calls.current?.end('hungUp'));
}
