import { ACK_TIMEOUT_MS } from '../messaging/constants';

/**
 * Resolves to the `iceServers` of one call, which are empty if the operator runs no TURN server.
 * The request uses the relay socket, because a TLS handshake costs more than a call's signalling.
 * It also finds a half-open socket, which would lose the call's signals.
 */
export function fetchIceServers({ clock, connection }) {
  return new Promise((resolve) => {
    const reconnectTimer = clock.setTimeout(() => {
      if (connection.isConnected) connection.reconnect();
    }, ACK_TIMEOUT_MS);

    function requestCredentials() {
      connection.sendEvent('call:turn', ([username, credential, ...urls] = []) => {
        clock.clearTimeout(reconnectTimer);
        connection.off('connect', requestCredentials);
        resolve(urls.length > 0 ? [{ urls, username, credential }] : []);
      });
    }

    connection.on('connect', requestCredentials);
    requestCredentials();
  });
}
