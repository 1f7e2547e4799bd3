import { ACK_TIMEOUT_MS } from '../messaging/constants';

/**
 * Resolves to the `iceServers` of one call, which are empty if the operator runs no TURN server.
 * The request uses the relay socket, because a TLS handshake costs more than a call's signalling.
 * It also finds a half-open socket, which would lose the call's signals.
 */
export function fetchIceServers({ connection }) {
  connection.expectFrame(ACK_TIMEOUT_MS);
  return new Promise((resolve) => {
    function requestCredentials() {
      connection.sendEvent('call:turn', ([username, credential, ...urls] = []) => {
        connection.off('connect', requestCredentials);
        resolve(urls.length > 0 ? [{ urls, username, credential }] : []);
      });
    }

    connection.on('connect', requestCredentials);
    requestCredentials();
  });
}
