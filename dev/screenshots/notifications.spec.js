import { captureScreen } from './capture';
import { expect, test } from '../../client/e2e/support/fixtures';
import { getSwitch, openSettings } from '../../client/e2e/support/settings';

test('notifications', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample', { overrides: { hasPush: false } });
  await openSettings(phone, 'Notifications');
  await captureScreen(phone, 'settings-notifications');
  await getSwitch(phone, 'Stay connected').click();
  await expect(phone.getText('Messages may be hours late')).toBeVisible();
  await captureScreen(phone, 'settings-notifications-disconnected');
});

test('notifications denied', async ({ createPhone }) => {
  const overrides = { deniedPermissions: ['notifications'] };
  const phone = await createPhone('Riley Sample', { overrides });
  await openSettings(phone, 'Notifications');
  await expect(phone.getText('Notifications are off for Pipit')).toBeVisible();
  await captureScreen(phone, 'settings-notifications-denied');
});
