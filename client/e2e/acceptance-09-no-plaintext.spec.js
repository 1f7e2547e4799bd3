import { expect, test } from './support/fixtures';
import {
  dumpServerDatabase,
  listEncodings,
  readStoredBlobs,
  recordTraffic,
} from './support/inspection';
import { exportFile, sendDocumentFile } from './support/media';

const SECRET_TEXT = 'The spare key is under the blue flowerpot';

/** Opens Amara's chat with Ben. `traffic` is recorded from before they sign up. */
async function startRecordedChat(installPhone) {
  const [amara, ben] = await Promise.all([
    installPhone('Amara Sample'),
    installPhone('Ben Example'),
  ]);
  const traffic = recordTraffic([amara.page, ben.page]);
  await Promise.all([amara.signUp(), ben.signUp()]);
  await amara.startChat(ben);
  return { amara, ben, traffic };
}

test('no message text appears in traffic, the database or the logs', async ({
  installPhone,
  server,
}) => {
  const { amara, ben, traffic } = await startRecordedChat(installPhone);
  await ben.setOnline(false);
  await amara.sendText(SECRET_TEXT);
  await expect(amara.getStatus(SECRET_TEXT, 'Sent')).toBeVisible();
  const dumpWhileUndelivered = dumpServerDatabase(server);
  await ben.setOnline(true);
  await ben.openChat(SECRET_TEXT);
  await expect(amara.getStatus(SECRET_TEXT, 'Read')).toBeVisible();

  // These show that the recordings are real.
  expect(traffic.frames.length).toBeGreaterThan(10);
  expect(dumpWhileUndelivered).toContain('Amara Sample');

  const observed = [
    await traffic.readAll(),
    dumpWhileUndelivered,
    dumpServerDatabase(server),
    server.output,
  ].join();
  for (const encoding of listEncodings(SECRET_TEXT)) expect(observed).not.toContain(encoding);
});

test('no file content or name appears in traffic, the stored blob or the database', async ({
  installPhone,
  server,
}) => {
  const fileName = 'Where the spare key is.txt';
  const content = Buffer.from(SECRET_TEXT.repeat(100));
  const { amara, ben, traffic } = await startRecordedChat(installPhone);
  await sendDocumentFile(amara, fileName, content);
  await ben.openChat(fileName);
  const blobs = readStoredBlobs(server);
  const dumpWhileStored = dumpServerDatabase(server);
  await ben.getButton('Download').click();
  const received = await exportFile(ben, ben.getRow(fileName));
  const recordedTraffic = await traffic.readAll();

  // These show that the recordings are real.
  expect(received.buffer.equals(content)).toBe(true);
  expect(blobs.some((blob) => blob.length > content.length && recordedTraffic.includes(blob))).toBe(
    true,
  );

  const observed = [recordedTraffic, ...blobs, dumpWhileStored, server.output].join();
  const leaks = [SECRET_TEXT, fileName]
    .flatMap(listEncodings)
    .filter((encoding) => observed.includes(encoding));
  expect(leaks).toEqual([]);
});

test('the logs hold no number, hash, code or token', async ({ installPhone, server }) => {
  const amara = await installPhone('Amara Sample');
  await amara.signUp();
  const lookupPromise = amara.page.waitForRequest(/users\/lookup/);
  await amara.startChat(await server.createClient('Ben Example'));
  const lookup = await lookupPromise;

  const logs = server.output.replace(/\[fake SMS\].*/g, '');
  expect(logs).not.toContain(amara.phoneE164.slice(1));
  expect(logs).not.toContain(new URL(lookup.url()).searchParams.get('hashes').slice(0, 8));
  expect(logs).not.toContain(await server.readLatestCode(amara.phoneE164));
  expect(logs).not.toContain(lookup.headers().authorization.replace('Bearer ', ''));
});
