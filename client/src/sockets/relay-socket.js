import { io } from 'socket.io-client';

import { parser } from './parser';

/** Opens a socket for one connection attempt. RelayConnection owns timeouts and reconnects. */
export function openRelaySocket({ apiUrl, token, ...socketOptions }) {
  return io(apiUrl, {
    auth: { token },
    parser,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    timeout: false,
    ...socketOptions,
  });
}
