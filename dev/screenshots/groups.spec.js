import { captureScreen } from './capture';
import { expect, test } from '../../client/e2e/support/fixtures';
import {
  getCandidate,
  getMemberRow,
  inviteToGroup,
  openNewGroup,
  registerAccounts,
  runMemberAction,
  waitForGroupId,
} from '../../client/e2e/support/groups';
import { sendAttachment } from '../../client/src/media/send-attachment';
import { leaveGroup } from '../../client/src/messaging/groups/actions';
import { sendMessage } from '../../client/src/messaging/outgoing-messages';

const NAMES = [
  'Amara Sample',
  'Ben Example',
  'Chloe Demo',
  'Diego Test',
  'Esi Mock',
  'Farid Sample',
];

// Too large to download automatically, so the content is never shown.
const FILE_BYTES = new Uint8Array(1_100_000);
const ATTACHMENTS = [
  {
    kind: 'image',
    mime: 'image/webp',
    caption: 'From last spring',
    details: { width: 1280, height: 800, thumbHash: '3PcNNYSFeXh/d3eld0iHZoZgVwh2' },
    bytes: FILE_BYTES,
  },
  {
    kind: 'document',
    mime: 'application/pdf',
    details: { fileName: 'Trail map.pdf' },
    bytes: FILE_BYTES,
  },
];

test('groups', async ({ createPhone, server }) => {
  test.slow();
  const contacts = await Promise.all(NAMES.map((name) => server.createClient(name)));
  const [amara, ben, chloe, diego] = contacts;
  const addressBook = contacts.map(({ phoneE164 }, index) => ({
    displayName: NAMES[index],
    phoneE164,
  }));
  const phone = await createPhone('Riley Sample', { overrides: { addressBook } });
  await openNewGroup(phone);
  for (const name of NAMES.slice(0, 4)) await getCandidate(phone, name).click();
  await phone.getField('Group name').fill('Weekend Hikers');
  await captureScreen(phone, 'groups-new');
  await phone.getButton('Create group').click();

  const [groupId] = await Promise.all([ben, chloe].map(waitForGroupId));
  await ben.sendText(groupId, 'Clear skies on Saturday.');
  await ben.sendText(groupId, 'Shall we do the lighthouse trail?');
  await expect(phone.getMessages('lighthouse')).toBeVisible();
  await sendMessage(chloe.context, groupId, { kind: 'sticker', details: { name: 'party' } });
  await expect(phone.getMessages('Chloe Demo')).toBeVisible();
  for (const client of [amara, diego]) client.setOnline(false);
  ben.openConversation(groupId);
  await phone.sendText('Count me in. Who’s driving?');
  await expect(phone.getButton('See who')).toBeVisible();
  await captureScreen(phone, 'groups-conversation');
  await phone.getButton('See who').click();
  await server.createClient('Amara Sample', { phoneE164: amara.phoneE164 });
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'groups-message-details');
  await phone.goBack();
  for (const attachment of ATTACHMENTS) await sendAttachment(chloe.context, groupId, attachment);
  await expect(phone.getMessages(/From last spring|Trail map/)).toHaveCount(2);
  await captureScreen(phone, 'groups-attachments');

  await phone.getButton('Group info').click();
  await runMemberAction(phone, 'Ben Example', 'Make admin');
  await expect(getMemberRow(phone, 'Ben Example')).toContainText('Admin');
  await captureScreen(phone, 'groups-info');
  await phone.getButton('Options for Diego Test').click();
  await captureScreen(phone, 'groups-member-menu');
  await phone.getButton('Remove').click();
  await captureScreen(phone, 'groups-remove');
  await phone.getButton('Cancel').click();
  await phone.getButton('Rename').click();
  await captureScreen(phone, 'groups-rename');
  await phone.getButton('Save').click();
  await phone.getButton('Leave group').click();
  await captureScreen(phone, 'groups-leave');
  await phone.getButton('Leave').click();
  await expect(phone.getText('You left')).toBeVisible();
  await captureScreen(phone, 'groups-read-only');
  await phone.getButton('Group info').click();
  await captureScreen(phone, 'groups-former-member');
});

test('large group', async ({ createPhone, server }) => {
  test.slow();
  const [ben, ...contacts] = await Promise.all(
    NAMES.slice(1, 4).map((name) => server.createClient(name)),
  );
  const addressBook = contacts.map(({ phoneE164 }, index) => ({
    displayName: NAMES[index + 2],
    phoneE164,
  }));
  const [phone, otherIds] = await Promise.all([
    createPhone('Riley Sample', { overrides: { addressBook } }),
    registerAccounts(server, 254),
  ]);
  const groupId = await inviteToGroup(ben, phone, { title: 'Valley Growers', otherIds });
  await phone.openChat('Valley Growers');
  await leaveGroup(ben.context, groupId);
  await expect(phone.getText('You’re now an admin')).toBeVisible();
  await phone.getField('Message').fill('The market opens at nine');
  await captureScreen(phone, 'groups-send-cost');
  await phone.getButton('Group info').click();
  await captureScreen(phone, 'groups-second-admin');
  await phone.getButton('Add members').click();
  for (const { displayName } of addressBook) await getCandidate(phone, displayName).click();
  await captureScreen(phone, 'groups-full');
});

test('a pending group change', async ({ createPhone, server }) => {
  const [phone, ben] = await Promise.all([
    createPhone('Riley Sample'),
    server.createClient('Ben Example'),
  ]);
  await inviteToGroup(ben, phone, { title: 'Weekend Hikers', isAdmin: true });
  await phone.openChat('Weekend Hikers');
  await phone.getButton('Group info').click();
  await phone.getButton('Rename').click();
  // The server reports a revision that this phone has not received.
  await phone.page.route('**/revisions/latest', async (route) => {
    const revision = await (await route.fetch()).json();
    await route.fulfill({ json: { ...revision, version: revision.version + 1 } });
  });
  await phone.getField('Group name').fill('Sunday Hikers');
  await phone.getButton('Save').click();
  await phone.getText('Another admin has just changed').waitFor();
  await captureScreen(phone, 'groups-change-pending');
});
