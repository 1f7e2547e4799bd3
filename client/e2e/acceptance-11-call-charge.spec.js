import { CALL_PERMISSIONS } from './support/calls';
import { LANDLINE, prepareCall } from './support/dial-out';
import { expect, test } from './support/fixtures';

test('a 61 s call at 0.02 a minute takes a balance of 5.00 to 4.96', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample', { permissions: CALL_PERMISSIONS });
  await prepareCall(phone, '$5.00', LANDLINE);
  await expect(phone.getText('not end-to-end encrypted')).toBeVisible();

  await phone.getButton('Call').click();
  await expect(phone.getText('$0.02 so far')).toBeVisible();
  await expect(phone.page.getByRole('timer')).toHaveText(/^1:(?!00)/, { timeout: 90_000 });
  await expect(phone.getText('$0.04 so far')).toBeVisible();
  await phone.getButton('End').click();

  await expect(phone.getText('$4.96')).toBeVisible();
  await phone.goBack();
  await phone.getButton('Open menu').click();
  await phone.getButton('Calls').click();
  await expect(phone.getText(/Dial-out · 1:\d\d · \$0\.04/)).toBeVisible();
});
