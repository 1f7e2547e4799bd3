import { getRowIcon } from './support/chat-list';
import { expect, test } from './support/fixtures';
import { inviteToGroup } from './support/groups';
import {
  attachFiles,
  createImageFile,
  exportFile,
  sendDocumentFile,
  sendPreview,
} from './support/media';
import { getGroup } from '../src/db/groups';

let phone;
let ben;

test.beforeEach(async ({ createPhone, server }) => {
  [phone, ben] = await Promise.all([createPhone('Riley'), server.createClient('Ben Example')]);
});

test('Contact info leads to the shared photos and documents', async () => {
  const content = Buffer.from('%PDF-1.7');
  await phone.startChat(ben);
  await attachFiles(phone, 'Gallery', await createImageFile(phone, 400, 300));
  await sendPreview(phone);
  await sendDocumentFile(phone, 'Rota.pdf', content);
  await phone.getButton('Info about Ben Example').click();
  await expect(phone.getRow('Shared media')).toContainText('2');
  await phone.getRow('Shared media').click();
  await phone.getButton('Open photo').click();
  await expect(phone.getButton('Save')).toBeVisible();
  await phone.goBack();
  await phone.page.getByRole('radio', { name: 'Documents' }).click();
  const file = await exportFile(phone, phone.getRow('Rota.pdf'));
  expect(file).toEqual({ name: 'Rota.pdf', buffer: content });
});

test('Contact info mutes, verifies, blocks and deletes', async () => {
  await phone.startChat(ben);
  await phone.sendText('Hello');
  await phone.getField('Message').fill('A draft');
  await phone.getButton('Info about Ben Example').click();

  await phone.getButton('Mute').click();
  await phone.getButton('For 8 hours').click();
  await expect(phone.getText('Muted until')).toBeVisible();

  await phone.getRow('Safety number').click();
  await phone.getButton('Mark as verified').click();
  await phone.goBack();
  await expect(phone.getRow('Safety number')).toContainText('Verified');

  await phone.getButton('Block').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await phone.getButton('Unblock Ben Example').click();
  await expect(phone.getButton('Block')).toBeVisible();

  await phone.getButton('Delete chat').click();
  await phone.getButton('Delete').click();
  await expect(phone.getText('No chats yet')).toBeVisible();
});

test('Group info mutes the group, and deleting the chat leaves it', async () => {
  const groupId = await inviteToGroup(ben, phone, { title: 'Hikers' });
  await phone.openChat('Hikers');
  await phone.getButton('Info about Hikers').click();
  await expect(phone.getRow('Shared media')).toBeVisible();
  await phone.getButton('Mute').click();
  await phone.getButton('For a week').click();
  await phone.goBack();
  await phone.goBack();
  await expect(getRowIcon(phone, 'Hikers', 'Muted')).toBeVisible();

  await phone.openChat('Hikers');
  await phone.getButton('Group info').click();
  await phone.getButton('Delete chat').click();
  await phone.getButton('Leave and delete').click();
  // Hidden screens count too: the stack must not hold a second Chats screen.
  await expect(phone.page.getByText('No chats yet')).toBeVisible();
  await expect(phone.page.getByText('No chats yet')).toHaveCount(1);
  await expect
    .poll(async () => (await getGroup(ben.context.database, groupId)).members)
    .toHaveLength(1);
});
