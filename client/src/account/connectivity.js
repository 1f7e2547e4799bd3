import { SECOND_MS } from '../constants/time';
import { updateVisibility } from '../messaging/read-positions';

// After less time in the background, the socket is trusted without the bytes of a probe.
const MIN_SUSPENSION_MS = 10 * SECOND_MS;

/** Connects, or checks a socket that may have died while the system had the app suspended. */
export function resumeConnection({ connection, network }) {
  if (connection.isConnected) connection.probeSocket();
  else if (network.isConnected) connection.connect();
}

/**
 * Keeps the relay connection in step with the phone's network and the app's foreground state.
 * Adds `network` to `context`: `{ isConnected, type, isExpensive }`.
 */
export function attachConnectivity(context) {
  const { adapters, clock, connection, events } = context;
  context.network = { isConnected: false, type: 'unknown', isExpensive: true };

  const unsubscribeFromNetwork = adapters.network.subscribe((network) => {
    const hasTypeChanged = network.type !== context.network.type;
    context.network = network;
    // A socket stays bound to the interface that it was opened on.
    if (hasTypeChanged || !network.isConnected) connection.disconnect();
    if (network.isConnected) connection.connect();
    events.emit('networkChanged', network);
  });

  let backgroundedAt = null;

  function handleForeground() {
    const backgroundMs = backgroundedAt === null ? 0 : Math.abs(clock.now() - backgroundedAt);
    backgroundedAt = null;
    if (backgroundMs >= MIN_SUSPENSION_MS || !connection.isConnected) resumeConnection(context);
  }

  const unsubscribeFromAppState = adapters.appState.subscribe((isForeground) => {
    updateVisibility(context, { isForeground });
    if (!isForeground) backgroundedAt ??= clock.now();
    else handleForeground();
    events.emit('foregroundChanged', isForeground);
  });

  events.on('stop', () => {
    unsubscribeFromNetwork();
    unsubscribeFromAppState();
    connection.disconnect();
  });
}
