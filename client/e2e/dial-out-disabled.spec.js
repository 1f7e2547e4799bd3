import { openDialOut } from './support/dial-out';
import { expect, test } from './support/fixtures';

test.use({ serverEnv: { FAKE_CARRIER: 'false' } });

test('Dial-out says that it is unavailable without a carrier', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  await openDialOut(phone);
  await expect(phone.getText('Dial-out isn’t available')).toBeVisible();
  await expect(phone.getButton('Top up')).toBeHidden();
});
