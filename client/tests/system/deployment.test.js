import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connect } from 'node:tls';

import { Cluster } from '../../../dev/cluster/cluster';
import { installServerWheel } from '../../../dev/cluster/wheel';
import { HeadlessClient } from '../../../dev/headless/headless-client';
import { createNodeAdapters } from '../../../dev/headless/node-adapters';
import { TEST_LOGINS } from '../../../dev/test-logins';
import { allocatePhoneNumber } from '../../../dev/testing/phone-numbers';
import { waitUntil } from '../../../dev/testing/wait-until';
import { requestCode } from '../../src/api/auth';
import { getAttachment } from '../../src/db/attachments';
import { requestDownload } from '../../src/media/download';
import { sendAttachment } from '../../src/media/send-attachment';

const CODES_PER_ADDRESS = 3;

const installDirectory = mkdtempSync(path.join(tmpdir(), 'pipit-install-'));
const cluster = new Cluster(path.join(installDirectory, 'bin'));
const clients = [];
let addressCount = 0;

beforeAll(async () => {
  installServerWheel(installDirectory);
  await cluster.start({ CODE_REQUESTS_PER_ADDRESS_PER_HOUR: CODES_PER_ADDRESS });
});
afterEach(() => Promise.all(clients.splice(0).map((client) => client.close())));
afterAll(async () => {
  await cluster.stop();
  rmSync(installDirectory, { recursive: true });
});

/** Returns adapters that connect from a loopback address of their own. */
function createAdapters() {
  addressCount += 1;
  const agent = new Agent({
    ca: cluster.nginx.certificate,
    localAddress: `127.0.1.${addressCount}`,
  });
  return createNodeAdapters({ apiUrl: cluster.apiUrl, agent });
}

function createHttp(options) {
  return createAdapters().createHttpClient({
    apiUrl: cluster.apiUrl,
    getToken: () => null,
    ...options,
  });
}

async function openClient() {
  const client = new HeadlessClient(createAdapters());
  clients.push(client);
  await client.open();
  return client;
}

async function signInClient(displayName) {
  const client = await openClient();
  const phoneE164 = allocatePhoneNumber();
  await client.signIn({
    phoneE164,
    displayName,
    readCode: () => cluster.kannel.readCode(phoneE164),
  });
  await client.waitForConnection();
  return client;
}

function readSocketCounts() {
  return waitUntil(async () => {
    const counts = await Promise.all(cluster.servers.map((server) => server.countSockets()));
    return counts[0] + counts[1] === clients.length && counts;
  });
}

async function signInOnDifferentProcesses() {
  const [alice, bob] = [await signInClient('Alice'), await signInClient('Bob')];
  while ((await readSocketCounts()).includes(0)) {
    bob.context.connection.reconnect();
    await bob.waitForConnection();
  }
  return [alice, bob];
}

test('clients on different processes exchange texts', async () => {
  const [alice, bob] = await signInOnDifferentProcesses();
  await alice.sendText(bob.userId, 'Hello');
  await waitUntil(async () => (await bob.listTexts(alice.userId)).length === 1);
  await bob.sendText(alice.userId, 'Hi');
  await waitUntil(async () => (await bob.listStatuses(alice.userId)).includes('delivered'));
  expect(await alice.listTexts(bob.userId)).toEqual(['Hello', 'Hi']);
});

test('a scheduled job runs on one process', async () => {
  const sample = 'pipit_job_runs_total{name="calls",outcome="success"}';
  const runCounts = await waitUntil(
    async () => {
      const counts = await Promise.all(cluster.servers.map((server) => server.readMetric(sample)));
      return counts[0] + counts[1] >= 2 && counts;
    },
    { intervalMs: 500 },
  );
  expect(runCounts).toContain(0);
});

test('a file is downloaded while a process that stored it is shut down', async () => {
  const [alice, bob] = await signInOnDifferentProcesses();
  bob.settings.autoDownloadWifi = false;
  const bytes = new Uint8Array(randomBytes(3_000_000));
  const content = { kind: 'document', details: { fileName: 'a.pdf' }, mime: 'application/pdf' };
  await sendAttachment(alice.context, bob.userId, { ...content, bytes });
  const { id } = await waitUntil(async () => (await bob.listMessages(alice.userId))[0]);

  const [first, second] = cluster.servers;
  const uploadCount = await first.readMetric('pipit_http_requests_total{operation="upload_blob"');
  const uploadServer = uploadCount > 0 ? first : second;
  await uploadServer.process.stop();
  await requestDownload(bob.context, id);
  const { localPath } = await waitUntil(async () => {
    const attachment = await getAttachment(bob.context.database, id);
    return attachment.downloadState === 'done' && attachment;
  });
  await uploadServer.start();

  const receivedBytes = await bob.adapters.files.readBytes(localPath, 0, bytes.length + 1);
  expect(Buffer.compare(receivedBytes, bytes)).toBe(0);
});

test('nginx passes every socket as soon as failed processes are back', async () => {
  const { openRelaySocket } = createAdapters();
  const sockets = [];
  const readRefusal = async () => {
    const socket = openRelaySocket({ apiUrl: cluster.apiUrl, token: 'invalid' });
    sockets.push(socket);
    return (await new Promise((resolve) => socket.once('connect_error', resolve))).message;
  };
  await Promise.all(cluster.servers.map((server) => server.kill()));
  await expect(createHttp().get('/health')).rejects.toMatchObject({ code: 'unavailable' });
  await Promise.all(cluster.servers.map((server) => server.start()));

  const refusals = await Promise.all(Array.from({ length: 10 }, readRefusal));
  for (const socket of sockets) socket.disconnect();
  // Only a server process refuses with this code.
  expect(refusals).toEqual(Array(10).fill('token_invalid'));
});

test('a test login is refused', async () => {
  const client = await openClient();
  await expect(client.signIn(TEST_LOGINS[0])).rejects.toMatchObject({ status: 404 });
  expect(client.context).toBeNull();
});

test('a process without SECRET_KEY exits and names it', async () => {
  await expect(cluster.startServer({ SECRET_KEY: '' })).rejects.toThrow('SECRET_KEY');
});

test('a code request fails while Kannel is down, and its retry succeeds', async () => {
  const http = createHttp();
  const body = { phoneE164: allocatePhoneNumber() };
  await cluster.kannel.kill();
  await expect(requestCode(http, body)).rejects.toMatchObject({ code: 'sms_unavailable' });
  await cluster.kannel.start();
  await requestCode(http, body);
  expect(await cluster.kannel.readCode(body.phoneE164)).toHaveLength(6);
});

test('an Arabic SMS reaches the SMSC intact', async () => {
  const phoneE164 = allocatePhoneNumber();
  await requestCode(createHttp(), { phoneE164, locale: 'ar-EG' });
  expect(await cluster.kannel.readText(phoneE164)).toMatch(/^رمزك في Pipit هو \d{6}$/);
});

test("the address limit counts the client's address, whatever its X-Forwarded-For", async () => {
  const http = createHttp({ validateStatus: null });
  const statuses = [];
  for (const sender of [...Array(CODES_PER_ADDRESS + 1).fill(http), createHttp()]) {
    const headers = { 'X-Forwarded-For': `192.0.2.${statuses.length}` };
    const body = { phoneE164: allocatePhoneNumber() };
    statuses.push((await sender.post('/auth/code', body, { headers })).status);
  }
  expect(statuses).toEqual([204, 204, 204, 429, 204]);
});

test('nginx adds no header but Connection', async () => {
  const { headers } = await createHttp().get('/health');
  expect(Object.keys(headers).sort()).toEqual([
    'cache-control',
    'connection',
    'content-length',
    'content-type',
  ]);
});

test('nginx sends no TLS session ticket', async () => {
  const onTicket = jest.fn();
  const socket = connect(cluster.nginx.port, '127.0.0.1', { ca: cluster.nginx.certificate });
  socket.on('session', onTicket).resume().write('GET /health HTTP/1.0\r\n\r\n');
  await once(socket, 'close');
  expect(onTicket).not.toHaveBeenCalled();
});

test('metrics are not public', async () => {
  await expect(createHttp().get('/metrics')).rejects.toMatchObject({ status: 404 });
});

test('logs are JSON, and neither they nor the metrics hold user data after an outage', async () => {
  const { phoneE164, userId } = await signInClient('Alice');
  await cluster.postgres.kill();
  await expect(requestCode(createHttp(), { phoneE164 })).rejects.toMatchObject({ status: 503 });
  await cluster.postgres.start();

  const serverLog = cluster.servers.map((server) => server.process.output).join('');
  const entries = serverLog
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries.map(({ message }) => message)).toContain('PostgreSQL is unavailable');
  const metrics = await Promise.all(cluster.servers.map((server) => server.readMetrics()));
  const values = [phoneE164.slice(1), userId, '127.0.1.', 'eyJ'];
  for (const text of [serverLog, cluster.nginx.process.output, ...metrics]) {
    expect(values.filter((value) => text.includes(value))).toEqual([]);
  }
  expect(serverLog).not.toContain(await cluster.kannel.readCode(phoneE164));
});
