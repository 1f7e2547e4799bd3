import { captureScreen } from './capture';
import { openDialOut } from '../../client/e2e/support/dial-out';
import { test } from '../../client/e2e/support/fixtures';

test.use({ serverEnv: { FAKE_STORE: 'false' } });

test('Top up on a server without a store', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  await openDialOut(phone);
  await phone.getButton('Top up').click();
  await phone.getText('Top-up is unavailable').waitFor();
  await captureScreen(phone, 'top-up-disabled');
});
