import { captureScreen } from './capture';
import { openDialOut } from '../../client/e2e/support/dial-out';
import { test } from '../../client/e2e/support/fixtures';

test.use({ serverEnv: { FAKE_CARRIER: 'false' } });

test('Dial-out offline, then on a server without a carrier', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  await phone.setOnline(false);
  await openDialOut(phone);
  await captureScreen(phone, 'dial-out-offline');
  await phone.setOnline(true);
  await phone.getText('Dial-out isn’t available').waitFor();
  await captureScreen(phone, 'dial-out-disabled');
});
