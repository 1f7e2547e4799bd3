import { randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { setUpServer } from './real-server';
import {
  getLatestAttachment,
  readLatestFile,
  sendDocument,
} from '../../../dev/testing/attachments';
import { waitUntil } from '../../../dev/testing/wait-until';
import { requestDownload } from '../../src/media/download';

const fixture = setUpServer();
const rootDirectory = mkdtempSync(path.join(tmpdir(), 'pipit-attachments-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

function createClient(name) {
  return fixture.server.createClient(name, { dataDirectory: mkdtempSync(`${rootDirectory}/`) });
}

async function restartHalfway(client, messageId) {
  const { transfers } = client.context;
  await new Promise((resolve) => {
    transfers.on('change', () => transfers.getStatus(messageId)?.progress > 0.5 && resolve());
  });
  await client.restart();
}

test('a file survives a restart of each phone during its transfer, and then leaves the server', async () => {
  const [alice, bob] = await Promise.all([createClient('Alice'), createClient('Bob')]);
  const bytes = randomBytes(3_000_000);
  const message = await sendDocument(alice, bob.userId, { bytes });
  await restartHalfway(alice, message.id);
  const { messageId } = await waitUntil(() => getLatestAttachment(bob, alice.userId));
  expect(readdirSync(fixture.server.blobDirectory)).toHaveLength(1);

  await requestDownload(bob.context, messageId);
  await restartHalfway(bob, messageId);
  expect((await waitUntil(() => readLatestFile(bob, alice.userId))).equals(bytes)).toBe(true);
  await waitUntil(() => readdirSync(fixture.server.blobDirectory).length === 0);
});
