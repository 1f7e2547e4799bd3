import { expect, test } from './support/fixtures';
import { dumpServerDatabase, listEncodings, recordTraffic } from './support/inspection';

const SECRET_TEXT = 'The spare key is under the blue flowerpot';

test('no message text appears in traffic, the database or the logs', async ({
  installPhone,
  server,
}) => {
  const [amara, ben] = await Promise.all([
    installPhone('Amara Sample'),
    installPhone('Ben Example'),
  ]);
  const traffic = recordTraffic([amara.page, ben.page]);
  await Promise.all([amara.signUp(), ben.signUp()]);
  await amara.startChat(ben);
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
