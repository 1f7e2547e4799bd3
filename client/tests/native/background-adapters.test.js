import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createNativeAdapters } from '../../src/adapters';
import { database } from '../../src/adapters/database';
import { notifications } from '../../src/adapters/notifications';
import '../../src/lang/i18n';
import { createRuntimeLoader } from '../../src/runtime-loader';

const createNativeNotification = (content) => ({ request: { content } });

test('the periodic task starts the runtime without a screen, and the screens reuse it', async () => {
  const openDriver = jest.spyOn(database, 'openDriver');
  const getRuntime = createRuntimeLoader(() => createNativeAdapters('https://pipit.example'));
  const [[, runTask]] = defineTask.mock.calls;
  await runTask();
  expect(openDriver).toHaveBeenCalledTimes(1);
  await Promise.all([getRuntime(), runTask()]);
  expect(openDriver).toHaveBeenCalledTimes(1);
});

test('a shown notification is listed, and that of the foreground service is not', async () => {
  const notification = { id: 'user0001', title: 'Amara', body: 'Hello' };
  await notifications.showNotification({ ...notification, isSilent: false });
  const [[{ content }]] = Notifications.scheduleNotificationAsync.mock.calls;
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    createNativeNotification(content),
    createNativeNotification({ title: 'Staying connected', data: {} }),
  ]);
  expect(await notifications.listNotifications()).toEqual([notification]);
});

test('the tap that launched the app reaches a later subscriber, and is consumed', () => {
  const notification = createNativeNotification({ data: { id: 'user0001' } });
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
  const onTap = jest.fn();
  notifications.subscribeToTaps(onTap);
  expect(onTap.mock.calls).toEqual([['user0001']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
