import * as Notifications from 'expo-notifications';
import i18next from 'i18next';

const CHANNEL_ID = 'messages';

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const shouldAlert = !request.content.data.isSilent;
    return {
      shouldShowList: true,
      shouldShowBanner: shouldAlert,
      shouldPlaySound: shouldAlert,
      shouldSetBadge: false,
    };
  },
});

function saveChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18next.t('notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Local notifications. Each is `{ id, title, body }`, and replaces the one with the same `id`. */
export const notifications = {
  permission: {
    get: () => Notifications.getPermissionsAsync(),
    async request() {
      // Android 13 prompts only once a channel exists.
      await saveChannel();
      return Notifications.requestPermissionsAsync();
    },
  },

  async showNotification({ id, title, body, isSilent }) {
    await saveChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { id, isSilent },
        sound: !isSilent,
        interruptionLevel: isSilent ? 'passive' : 'active',
      },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async listNotifications() {
    const presented = await Notifications.getPresentedNotificationsAsync();
    // Android also lists the notifications of the foreground service.
    return presented
      .map(({ request }) => request.content)
      .filter(({ data }) => data?.id)
      .map(({ data, title, body }) => ({ id: data.id, title, body }));
  },

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

  /**
   * Calls `listener(id)` for each tap, including one that launched the app. Returns a function that
   * unsubscribes.
   */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      const id = response?.notification.request.content.data?.id;
      if (!id) return;
      Notifications.clearLastNotificationResponse();
      listener(id);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
