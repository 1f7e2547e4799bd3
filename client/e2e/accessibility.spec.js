import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';

const DRAWER_SCREENS = ['Calls', 'Dial-out', 'Data usage', 'Settings'];

test('the main screens are accessible in dark mode, with large text and on a small phone', async ({
  installPhone,
  server,
}) => {
  const sender = await server.createClient('Amara Sample');
  const phone = await installPhone('Riley Sample');
  await expect(phone.getField('Phone number')).toBeVisible();
  await expectAccessibleScreen(phone, 'Welcome');

  await phone.signUp();
  await sender.sendText(await sender.context.directory.findUserId(phone.phoneE164), 'Hello');
  await phone.openChat('Amara Sample');
  await phone.sendText('Good morning');
  await expectAccessibleScreen(phone, 'Conversation');
  await phone.goBack();
  await expectAccessibleScreen(phone, 'Chats');

  for (const title of DRAWER_SCREENS) {
    await phone.getButton('Open menu').click();
    await phone.getButton(title).click();
    await expect(phone.page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expectAccessibleScreen(phone, title);
    await phone.goBack();
  }
});
