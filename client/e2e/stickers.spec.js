import { expect, test } from './support/fixtures';

test('a sticker from the tray is shown on the other phone', async ({ createPhone }) => {
  const [riley, ben] = await Promise.all([createPhone('Riley'), createPhone('Ben')]);
  await riley.startChat(ben);
  await riley.getButton('Stickers').click();
  await riley.getButton('Party sticker').click();
  await ben.openChat('Party sticker');
  const image = ben.getMessages().getByRole('img', { name: 'Party sticker' }).locator('img');
  await expect(image).toHaveAttribute('src', /party/);
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('the keyboard replaces the tray, and the typed text is kept', async ({
  createPhone,
  server,
}) => {
  const phone = await createPhone('Riley');
  await phone.startChat(await server.createClient('Ben Example'));
  await phone.getField('Message').fill('See you');
  await phone.getButton('Stickers').click();
  await phone.getButton('Show keyboard').click();
  await expect(phone.getText('Pipit moods')).toBeHidden();
  await expect(phone.getField('Message')).toBeFocused();
  await expect(phone.getField('Message')).toHaveValue('See you');
});
