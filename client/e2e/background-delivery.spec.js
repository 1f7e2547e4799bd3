import {
  expectNotifications,
  listServiceReasons,
  setForeground,
  startPeriodicTask,
  trackRelaySockets,
} from './support/background';
import { expect, test } from './support/fixtures';
import { getSwitch, openSettings } from './support/settings';

const EXPECTED_NOTIFICATION = { title: 'Amara Sample', body: 'Ferry at six' };

let phone, sender, userId, countRelaySockets;

test.beforeEach(async ({ installPhone, server }) => {
  sender = await server.createClient('Amara Sample');
  phone = await installPhone('Riley Sample');
  countRelaySockets = trackRelaySockets(phone);
  await Promise.all([phone.page.waitForResponse('**/users/me/push-token'), phone.signUp()]);
  userId = await sender.context.directory.findUserId(phone.phoneE164);
});

async function disconnectInBackground() {
  await openSettings(phone, 'Notifications');
  await getSwitch(phone, 'Stay connected').click();
  await expect.poll(() => listServiceReasons(phone)).toEqual([]);
  await setForeground(phone, false);
  await expect.poll(countRelaySockets).toBe(0);
}

/** A sender in the background requests no push. */
async function sendWithoutPush() {
  sender.adapters.appState.setValue(false);
  await sender.sendText(userId, 'Ferry at six');
}

test('Stay connected is on by default, and delivers without a push', async () => {
  expect(await listServiceReasons(phone)).toEqual(['stayConnected']);
  await setForeground(phone, false);
  await sendWithoutPush();
  await expectNotifications(phone, [EXPECTED_NOTIFICATION]);
});

test('a push delivers to a disconnected phone', async () => {
  await disconnectInBackground();
  await sender.sendText(userId, 'Ferry at six');
  await expectNotifications(phone, [EXPECTED_NOTIFICATION]);
  await expect.poll(() => sender.listStatuses(userId)).toEqual(['delivered']);
});

test('the periodic task delivers to a disconnected phone', async () => {
  await disconnectInBackground();
  await sendWithoutPush();
  await expect.poll(() => sender.listStatuses(userId)).toEqual(['sent']);
  expect(countRelaySockets()).toBe(0);
  await startPeriodicTask(phone);
  await expectNotifications(phone, [EXPECTED_NOTIFICATION]);
});
