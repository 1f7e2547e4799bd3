import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

// Below the ephemeral range, so that no outgoing connection takes the port of a killed service.
const PORT_RANGE = [24_000, 32_000];

const allocatedPorts = new Set();

function didEmit(emitter, event) {
  return once(emitter, event).then(
    () => true,
    () => false,
  );
}

export async function allocatePort() {
  const port = randomInt(...PORT_RANGE);
  const server = createServer().listen(port, '127.0.0.1');
  const isFree = (await didEmit(server, 'listening')) && !allocatedPorts.has(port);
  await once(server.close(), 'close');
  allocatedPorts.add(port);
  return isFree ? port : allocatePort();
}

export function isListening(port) {
  const socket = connect(port, '127.0.0.1');
  return didEmit(socket, 'connect').finally(() => socket.destroy());
}
