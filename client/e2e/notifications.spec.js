import {
  countPermissionRequests,
  expectNotifications,
  listServiceReasons,
  tapNotification,
} from './support/background';
import { expect, test } from './support/fixtures';
import { getSwitch, openSettings, receiveFirstMessage } from './support/settings';

const FIRST_NOTIFICATION = { title: 'Amara Sample', body: 'Hello, is this Riley?' };

test('reading clears a notification, and a tap opens its chat', async ({ createPhone, server }) => {
  const { phone, userId } = await receiveFirstMessage({ createPhone, server });
  await expectNotifications(phone, [FIRST_NOTIFICATION]);
  await phone.openChat('Amara Sample');
  await expectNotifications(phone, []);

  const ben = await server.createClient('Ben Example');
  await ben.sendText(userId, 'Ferry at six');
  await expectNotifications(phone, [{ title: 'Ben Example', body: 'Ferry at six' }]);
  await tapNotification(phone, ben.userId);
  await expect(phone.getMessages()).toHaveText([/Ferry at six/]);
  await expect.poll(() => ben.listStatuses(userId)).toEqual(['read']);
});

test('previews and notifications can be turned off', async ({ createPhone, server }) => {
  const { phone, sender, userId } = await receiveFirstMessage({ createPhone, server });
  await openSettings(phone, 'Notifications');
  await getSwitch(phone, 'Show previews').click();
  await sender.sendText(userId, 'The code is 4417');
  await expectNotifications(phone, [{ title: 'Pipit', body: '2 new messages' }]);

  await getSwitch(phone, 'Show notifications').click();
  await sender.sendText(userId, 'Are you there?');
  await phone.goBack();
  await expect(phone.getRow('Notifications')).toContainText('Off');
  await phone.goBack();
  await expect(phone.getRow('Are you there?')).toBeVisible();
  await expectNotifications(phone, []);
});

test('sign-out clears the notifications and stops the service', async ({ createPhone, server }) => {
  const { phone } = await receiveFirstMessage({ createPhone, server });
  await expectNotifications(phone, [FIRST_NOTIFICATION]);
  await openSettings(phone, 'Sign out');
  await phone.getButton('Erase and sign out').click();
  await expectNotifications(phone, []);
  expect(await listServiceReasons(phone)).toEqual([]);
});

test('a denied permission is explained, and messages arrive', async ({ createPhone, server }) => {
  const overrides = { deniedPermissions: ['notifications'] };
  const { phone } = await receiveFirstMessage({ createPhone, server }, overrides);
  expect(await countPermissionRequests(phone)).toBe(1);
  await phone.page.reload();
  await openSettings(phone);
  await expect(phone.getRow('Notifications')).toContainText('Off');
  expect(await countPermissionRequests(phone)).toBe(0);
  await phone.getRow('Notifications').click();
  await expect(phone.getText('Notifications are off for Pipit')).toBeVisible();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await expect(getSwitch(phone, 'Stay connected')).toBeChecked();
});
