import { once } from 'node:events';
import { createServer } from 'node:net';

import { setUpServer } from './real-server';
import { waitUntil } from '../../../dev/testing/wait-until';
import { openRelaySocket } from '../../src/sockets/relay-socket';
import { meterRelayEngine } from '../../src/usage/relay-traffic';
import { CONNECTION_TRAFFIC, FAILED_ATTEMPT_TRAFFIC, sumBytes } from '../../src/usage/traffic';
import { getMonthSummary } from '../simulation/usage';

const CONNECTION_BYTES = sumBytes([CONNECTION_TRAFFIC]);

const fixture = setUpServer();

/** Returns the bytes that the meter of a new client counts during `operation(client)`. */
async function measureBytes(operation) {
  const client = await fixture.server.createClient('Alice');
  await client.context.usage.resetCounters();
  await operation(client);
  return getMonthSummary(client).totalBytes;
}

test('a reconnect counts one handshake and the frames that follow it', async () => {
  const byteCount = await measureBytes((client) => {
    client.context.connection.reconnect();
    return client.waitForConnection();
  });
  expect(byteCount).toBeGreaterThan(CONNECTION_BYTES + 1000);
  expect(byteCount).toBeLessThan(2 * CONNECTION_BYTES);
});

test('a refused request on a kept-alive connection counts without a handshake', async () => {
  const byteCount = await measureBytes(({ context }) =>
    expect(context.http.get('/missing')).rejects.toMatchObject({ status: 404 }),
  );
  expect(byteCount).toBeGreaterThan(400);
  expect(byteCount).toBeLessThan(1000);
});

test('a relay connection that never opens counts as a failed attempt', async () => {
  const closingServer = createServer((socket) => socket.destroy())
    .listen(0, '127.0.0.1')
    .unref();
  await once(closingServer, 'listening');
  const byteCount = await measureBytes(({ context }) => {
    const socket = openRelaySocket({
      apiUrl: `http://127.0.0.1:${closingServer.address().port}`,
      onEngineCreated: (engine) => meterRelayEngine(context, engine),
    });
    return waitUntil(() => socket.io.engine.readyState === 'closed');
  });
  closingServer.close();
  expect(byteCount).toBe(sumBytes([FAILED_ATTEMPT_TRAFFIC]));
});
