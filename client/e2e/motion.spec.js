import { expect, test } from './support/fixtures';
import { openSettings } from './support/settings';

test('a button is dimmed while it is pressed', async ({ installPhone }) => {
  const phone = await installPhone('Riley Sample');
  const button = phone.getButton('Send code');
  await button.hover();
  await phone.page.mouse.down();
  await expect(button).toHaveCSS('opacity', '0.7');
  await phone.page.mouse.up();
  await expect(button).toHaveCSS('opacity', '1');
});

test('with reduced motion, a sheet fades in fully', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample', { reducedMotion: 'reduce' });
  await openSettings(phone, 'Appearance');
  const panel = phone.page.getByTestId('presence').filter({ has: phone.getButton('Done') });
  await expect(panel).toHaveCSS('opacity', '1');
});
