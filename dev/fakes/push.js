import uuid from 'react-native-uuid';

const RECONNECT_DELAY_MS = 5000;

/**
 * The push interface, fed by the dev server's FakePushGateway over a WebSocket of its own. Unlike a
 * vendor's, it reaches the app only while the process is running.
 */
export function createFakePush(apiUrl) {
  const pushToken = uuid.v4();
  const handlers = [];
  let socket = null;

  function openSocket() {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/dev/pushes/${pushToken}`);
    socket.onmessage = () => handlers.forEach((handler) => handler());
    socket.onclose = () => setTimeout(openSocket, RECONNECT_DELAY_MS);
  }

  return {
    async registerPush() {
      if (!socket) openSocket();
      return pushToken;
    },

    onPush(handler) {
      handlers.push(handler);
    },
  };
}
