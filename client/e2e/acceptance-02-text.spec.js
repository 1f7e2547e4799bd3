import { expect, test } from './support/fixtures';

let amara;
let ben;

test.beforeEach(async ({ createPhone }) => {
  [amara, ben] = await Promise.all([createPhone('Amara Sample'), createPhone('Ben Example')]);
  await amara.startChat(ben);
});

test('a text appears on the other phone within 3 seconds', async () => {
  await amara.sendText('Hello Ben');
  await expect(ben.getText('Hello Ben')).toBeVisible({ timeout: 3000 });
});

test('the tick moves from sent to delivered to read', async () => {
  await ben.setOnline(false);
  await amara.sendText('Hello Ben');
  await expect(amara.getStatus('Hello Ben', 'Sent')).toBeVisible();
  await ben.setOnline(true);
  await expect(amara.getStatus('Hello Ben', 'Delivered')).toBeVisible();
  await ben.openChat('Hello Ben');
  await expect(amara.getStatus('Hello Ben', 'Read')).toBeVisible();
});
