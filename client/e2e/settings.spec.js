import { expect, test } from './support/fixtures';
import { dumpServerDatabase } from './support/inspection';
import { openSettings, receiveFirstMessage, selectOption } from './support/settings';

const LIGHT_THEME_TEXT = 'rgb(18, 20, 27)';
const DARK_THEME_TEXT = 'rgb(238, 243, 245)';

test('a new name is published, and is not discarded without a question', async ({
  createPhone,
  server,
}) => {
  const { phone, sender } = await receiveFirstMessage({ createPhone, server });
  await openSettings(phone);
  await phone.getButton('Edit profile').click();
  await phone.getField('Your name').fill('Riley Renamed');
  await phone.goBack();
  await expect(phone.getText('Discard your changes?')).toBeVisible();
  await phone.getButton('Cancel').click();
  await phone.getButton('Save').click();
  await expect(phone.getButton('Edit profile')).toContainText('Riley Renamed');
  const [profile] = await sender.context.directory.lookUpNumbers([phone.phoneE164]);
  expect(profile.displayName).toBe('Riley Renamed');

  await phone.getButton('Edit profile').click();
  await phone.getField('Your name').fill('Typo');
  await phone.goBack();
  await phone.getButton('Discard').click();
  await expect(phone.getButton('Edit profile')).toContainText('Riley Renamed');
});

test('the appearance overrides the system’s, also after a restart', async ({ createPhone }) => {
  const phone = await createPhone('Riley', { colorScheme: 'light' });
  const title = phone.page.getByRole('heading', { name: 'Appearance' });
  await openSettings(phone, 'Appearance');
  await selectOption(phone, 'Appearance', 'Dark');
  await expect(title).toHaveCSS('color', DARK_THEME_TEXT);
  await phone.page.waitForFunction(() => localStorage.getItem('persist:root').includes('dark'));
  await phone.page.reload();
  await phone.getRow('Appearance').click();
  await expect(title).toHaveCSS('color', DARK_THEME_TEXT);

  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await selectOption(phone, 'Appearance', 'Light');
  await expect(title).toHaveCSS('color', LIGHT_THEME_TEXT);
  await selectOption(phone, 'Appearance', 'System');
  await expect(title).toHaveCSS('color', DARK_THEME_TEXT);
});

test('sign-out counts undelivered messages and erases the chats', async ({
  createPhone,
  server,
}) => {
  const { phone, sender } = await receiveFirstMessage({ createPhone, server });
  sender.setOnline(false);
  await phone.openChat('Amara Sample');
  await phone.sendText('Yes, it is');
  await phone.goBack();
  await openSettings(phone, 'Sign out');
  await expect(phone.getText('1 message hasn’t arrived yet')).toBeVisible();
  await phone.getButton('Erase and sign out').click();
  await phone.signIn();
  await expect(phone.getText('No chats yet')).toBeVisible();
});

test('account deletion needs a connection, and leaves nothing on the server', async ({
  createPhone,
  server,
}) => {
  const { phone, sender, userId } = await receiveFirstMessage({ createPhone, server });
  await openSettings(phone, 'Delete account');
  await phone.getButton('Delete my account').click();
  await phone.setOnline(false);
  await phone.getButton('Delete for good').click();
  await expect(phone.getText('Can’t reach Pipit')).toBeVisible();

  await phone.setOnline(true);
  await sender.sendText(userId, 'Back online?');
  await expect.poll(() => sender.listStatuses(userId)).toEqual(['delivered', 'delivered']);
  await phone.getButton('Delete for good').click();
  await expect(phone.getText('Welcome to Pipit')).toBeVisible();
  const dump = dumpServerDatabase(server);
  expect(dump).not.toContain(userId);
  expect(dump).not.toContain(phone.phoneE164);
});
