import { expect, test } from './support/fixtures';

test('a denied location is explained with a settings link, and nothing is sent', async ({
  createPhone,
  server,
}) => {
  const [phone, ben] = await Promise.all([
    createPhone('Riley', { overrides: { deniedPermissions: ['location'] } }),
    server.createClient('Ben Example'),
  ]);
  await phone.startChat(ben);
  await phone.getButton('Attach').click();
  await phone.getButton('Location').click();
  await expect(phone.getText('Location is off for Pipit')).toBeVisible();

  const dialogMessages = [];
  phone.page.on('dialog', (dialog) => {
    dialogMessages.push(dialog.message());
    return dialog.dismiss();
  });
  await phone.getButton('Open settings').click();
  await expect.poll(() => dialogMessages.join()).toContain('system settings');

  await phone.getButton('Not now').click();
  // The stream is ordered, so a location would have arrived before this text.
  await phone.sendText('Texts still work');
  await expect(phone.getStatus('Texts still work', 'Delivered')).toBeVisible();
  const [conversation] = await ben.listConversations();
  expect(await ben.listMessages(conversation.id)).toMatchObject([{ kind: 'text' }]);
});
