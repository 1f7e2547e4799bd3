import { io } from 'socket.io-client';

import { parser } from './parser';

/**
 * Opens a socket for one connection attempt. RelayConnection owns timeouts and reconnects.
 * `onEngineCreated` receives the Engine.IO socket, which also emits the heartbeats.
 */
export function openRelaySocket({ apiUrl, token, onEngineCreated, ...socketOptions }) {
  const socket = io(apiUrl, {
    auth: { token },
    parser,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    timeout: false,
    ...socketOptions,
  });
  onEngineCreated?.(socket.io.engine);
  return socket;
}
