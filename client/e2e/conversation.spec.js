import { expect, test } from './support/fixtures';

let phone;
let ben;

test.beforeEach(async ({ createPhone, server }) => {
  [phone, ben] = await Promise.all([createPhone('Riley'), server.createClient('Ben Example')]);
  await phone.startChat(ben);
});

test('an undelivered message says that both phones must be connected', async () => {
  ben.setOnline(false);
  await phone.sendText('First');
  await phone.sendText('Second');
  await expect(phone.getMessages('Arrives when you and Ben are both connected.')).toContainText([
    'Second',
  ]);
});

test('the chat row keeps its pending tag until delivery', async () => {
  ben.setOnline(false);
  await phone.sendText('Hello');
  await phone.goBack();
  await expect(phone.getRow('Ben Example')).toContainText('Sending');
  ben.setOnline(true);
  await expect(phone.getRow('Ben Example')).not.toContainText('Sending');
});

test('an undelivered message survives a restart of the app', async () => {
  ben.setOnline(false);
  await phone.sendText('Hello');
  await phone.page.reload();
  ben.setOnline(true);
  await expect(phone.getStatus('Hello', 'Delivered')).toBeVisible();
});

test('a key change shows a notice, and Retry delivers the failed message', async ({ server }) => {
  ben.setOnline(false);
  await phone.sendText('Hello');
  await server.createClient('Ben Example', { phoneE164: ben.phoneE164 });
  await expect(phone.getText('They may have a new phone')).toBeVisible();
  await expect(phone.getMessages('Hello')).toContainText('changed before this arrived');
  await phone.getButton('Retry').click();
  await expect(phone.getStatus('Hello', 'Delivered')).toBeVisible();
});

test('a text over the limit is flagged and cannot be sent', async () => {
  await phone.getField('Message').fill('a'.repeat(4097));
  await expect(phone.getText('The limit is 4,096 characters')).toBeVisible();
  await expect(phone.getButton('Send')).toBeDisabled();
});

test('scrolling up loads older pages', async () => {
  await phone.sendText('The oldest message');
  await expect(phone.getStatus('The oldest message', 'Delivered')).toBeVisible();
  const [conversation] = await ben.listConversations();
  for (let index = 1; index <= 130; index += 1) {
    await ben.sendText(conversation.id, `Reply ${index}.`);
  }
  await expect(phone.getMessages('Reply 130.')).toBeInViewport();
  await phone.page.reload();
  await phone.getMessages('Reply 130.').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -1500);
    await expect(phone.getMessages('The oldest message')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 60_000 });
});
