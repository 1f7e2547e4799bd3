import { expect, test } from './support/fixtures';
import { formatPhoneNumber } from '../src/utils/phone-number';

test('a matched contact shows the saved name and the number that matched', async ({
  createPhone,
  server,
}) => {
  const ben = await server.createClient('Ben Example');
  const addressBook = [{ displayName: 'Benny', phoneE164: ben.phoneE164.slice(2) }];
  const phone = await createPhone('Riley', { overrides: { addressBook } });
  await phone.getButton('Start chat').click();
  await expect(phone.getRow('Benny')).toContainText(formatPhoneNumber(ben.phoneE164));
});

test('a contact who is not on Pipit can be invited', async ({ createPhone }) => {
  const phone = await createPhone('Riley');
  const sharedTexts = [];
  phone.page.on('dialog', (dialog) => {
    sharedTexts.push(dialog.message());
    return dialog.dismiss();
  });
  await phone.getButton('Start chat').click();
  await phone.getButton('Invite Chloe Demo').click();
  await expect.poll(() => sharedTexts.join()).toContain('Let’s chat on Pipit');
});

test('without the contacts permission a typed number starts a chat', async ({
  createPhone,
  server,
}) => {
  const phone = await createPhone('Riley', { overrides: { deniedPermissions: ['contacts'] } });
  await phone.getButton('Start chat').click();
  await expect(phone.getText('Contacts are off for Pipit')).toBeVisible();
  await phone.goBack();
  await phone.startChat(await server.createClient('Ben Example'));
  await expect(phone.getText('Ben Example')).toBeVisible();
});

test('a lookup that failed offline continues after a reconnect', async ({ createPhone }) => {
  const phone = await createPhone('Riley');
  await phone.setOnline(false);
  await phone.getButton('Start chat').click();
  await expect(phone.getText('Can’t reach Pipit')).toBeVisible();
  await phone.setOnline(true);
  await expect(phone.getText('Invite to Pipit')).toBeVisible();
});

test('a typed number without an account is named', async ({ createPhone }) => {
  const phone = await createPhone('Riley');
  await phone.getButton('Start chat').click();
  await phone.getButton('Type a number').click();
  await phone.getField('Phone number').fill('202 555 0188');
  await phone.getButton('Start chat').click();
  await expect(phone.getText('+1 202 555 0188 isn’t on Pipit yet')).toBeVisible();
});
