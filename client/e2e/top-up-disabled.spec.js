import { openDialOut } from './support/dial-out';
import { expect, test } from './support/fixtures';

test.use({ serverEnv: { FAKE_STORE: 'false' } });

test('Top up says that it is unavailable on a server without a store', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  await openDialOut(phone);
  await phone.getButton('Top up').click();
  await expect(phone.getText('Top-up is unavailable')).toBeVisible();
  await expect(phone.getButton(/^Pay/)).toBeHidden();
});
