import { connectCall, createCallers, endCall } from './support/calls';
import { expect, test } from './support/fixtures';
import { inviteToGroup } from './support/groups';
import { attachFiles } from './support/media';
import { openSettings } from './support/settings';
import { openDataUsage } from './support/usage';

/** Accepts and ends a call, and waits until the sheet of `callee` is back. */
async function interruptSheetWithCall(caller, callee) {
  await connectCall(caller, callee);
  await endCall(caller);
  await expect(callee.page.getByRole('dialog')).toBeVisible();
}

test('an incoming call hides an open sheet', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await openSettings(ben, 'Appearance');
  await expect(ben.page.getByRole('dialog')).toBeVisible();
  await amara.getButton('Voice call').click();
  await expect(ben.getButton('Accept')).toBeVisible();
  await expect(ben.page.getByRole('dialog')).toBeHidden();
});

test('a typed budget survives a call', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await openDataUsage(ben);
  await ben.getRow('Monthly budget').click();
  await ben.getField('Budget in MB').fill('750');
  await interruptSheetWithCall(amara, ben);
  await expect(ben.getField('Budget in MB')).toHaveValue('750');
});

test('a typed group name survives a call', async ({ createPhone, server }) => {
  const [amara, ben] = await createCallers(createPhone);
  const chloe = await server.createClient('Chloe Demo');
  await inviteToGroup(chloe, ben, { title: 'Hikers', isAdmin: true });
  await ben.openChat('Hikers');
  await ben.getButton('Group info').click();
  await ben.getButton('Rename').click();
  await ben.getField('Group name').fill('Weekend Hi');
  await interruptSheetWithCall(amara, ben);
  await expect(ben.getField('Group name')).toHaveValue('Weekend Hi');
});

test('a document picked before a call can be sent after it', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await ben.startChat(amara);
  const file = { name: 'Rota.pdf', buffer: Buffer.alloc(1000), mimeType: 'application/pdf' };
  await attachFiles(ben, 'Document', file);
  await interruptSheetWithCall(amara, ben);
  await ben.getButton('Send document').click();
  await expect(amara.getMessages('Rota.pdf')).toBeVisible();
});

test('the drawer counts a missed call until Calls is opened', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await amara.getButton('Voice call').click();
  await expect(ben.getButton('Accept')).toBeVisible();
  await endCall(amara);
  await ben.getButton('Open menu').click();
  await ben.getButton('Calls 1 missed').click();
  await expect(ben.getRow('Missed voice call')).toBeVisible();
  await ben.goBack();
  await ben.getButton('Open menu').click();
  await expect(ben.getButton('Calls')).toBeVisible();
});
