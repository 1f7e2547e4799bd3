import { getRowIcon, openChatMenu, runChatAction, sendTextsToPhone } from './support/chat-list';
import { expect, test } from './support/fixtures';
import { waitForRecordedAudio } from './support/recording';
import { sendDocument } from '../../dev/testing/attachments';

let phone;
let ben;
let userId;

test.beforeEach(async ({ createPhone, server }) => {
  [phone, ben] = await Promise.all([
    createPhone('Riley', { permissions: ['microphone'] }),
    server.createClient('Ben Example'),
  ]);
  userId = await sendTextsToPhone(ben, phone, ['Éric has the tickets']);
});

test('search finds chats and messages, and opens at the match', async () => {
  const laterTexts = Array.from({ length: 70 }, (_, index) => `Update ${index}.`);
  await sendTextsToPhone(ben, phone, laterTexts);
  const field = phone.getField('Search chats');
  await field.fill('100%');
  await expect(phone.getText('Nothing found for “100%”')).toBeVisible();
  await field.fill('EXAMPLE');
  await expect(phone.getRow('Ben Example')).toContainText('Update 69.');
  await field.fill('eric');
  await phone.openChat('Éric has the tickets');
  await expect(phone.getMessages('Éric has the tickets')).toBeInViewport();
});

test('a draft shows in the row, survives a restart and is gone once sent', async () => {
  await phone.openChat('Ben Example');
  await phone.getField('Message').fill('How about Friday?');
  await phone.goBack();
  await expect(phone.getRow('Draft:')).toContainText('How about Friday?');
  await phone.page.reload();
  await phone.openChat('Draft:');
  await expect(phone.getField('Message')).toHaveValue('How about Friday?');
  await phone.getButton('Send').click();
  await phone.goBack();
  await expect(phone.getRow('How about Friday?')).not.toContainText('Draft:');
});

test('a voice draft shows in the row', async () => {
  await phone.openChat('Ben Example');
  await phone.getButton('Record voice message').click();
  await waitForRecordedAudio(phone);
  await phone.goBack();
  await expect(phone.getRow('Draft:')).toContainText(/Voice message, 0:\d\d/);
});

test('the row shows the size of an attachment that is not downloaded', async () => {
  await sendDocument(ben, userId, { fileName: 'Rota.pdf', bytes: new Uint8Array(124_000) });
  await expect(phone.getRow('Rota.pdf')).toContainText('124 KB');
});

test('a pinned chat stays above a newer one', async ({ server }) => {
  const getRowY = async (name) => (await phone.getRow(name).boundingBox()).y;
  const isBenFirst = async () => (await getRowY('Ben Example')) < (await getRowY('Chloe Demo'));
  await runChatAction(phone, 'Ben Example', 'Pin');
  await sendTextsToPhone(await server.createClient('Chloe Demo'), phone, ['Lunch?']);
  await expect(getRowIcon(phone, 'Ben Example', 'Pinned')).toBeVisible();
  await expect.poll(isBenFirst).toBe(true);
  await runChatAction(phone, 'Ben Example', 'Unpin');
  await expect.poll(isBenFirst).toBe(false);
});

test('the menu mutes and unmutes a chat', async () => {
  await runChatAction(phone, 'Ben Example', 'Mute', 'Always');
  await expect(getRowIcon(phone, 'Ben Example', 'Muted')).toBeVisible();
  await runChatAction(phone, 'Ben Example', 'Unmute');
  await expect(getRowIcon(phone, 'Ben Example', 'Muted')).toBeHidden();
});

test('deleting a chat warns of its undelivered messages', async () => {
  ben.setOnline(false);
  await phone.openChat('Ben Example');
  await phone.sendText('Thanks');
  await phone.goBack();
  await openChatMenu(phone, 'Ben Example');
  await phone.getButton('Delete chat').click();
  await expect(phone.getText('1 message hasn’t arrived yet, and will be lost.')).toBeVisible();
  await phone.getButton('Delete').click();
  await expect(phone.getText('No chats yet')).toBeVisible();
});
