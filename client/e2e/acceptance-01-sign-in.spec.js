import { expect, test } from './support/fixtures';

test('a fresh install signs in, sets up a profile and has no chats', async ({ installPhone }) => {
  const phone = await installPhone('Riley Sample');
  await phone.signIn();
  await expect(phone.getText('Set up your profile')).toBeVisible();
  await phone.getField('Your name').fill(phone.name);
  await phone.getButton('Continue').click();
  await expect(phone.getText('No chats yet')).toBeVisible();
});
