import { Mutex } from 'async-mutex';
import i18next from 'i18next';
import { Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';

const NOTIFICATION_ID = 'foreground-service';
const OPEN_APP_ACTION = { id: 'default', launchActivity: 'default' };

// In order of priority: the first active reason chooses the notification, whose texts are under
// `foregroundService.<reason>` in the language files.
const REASONS = {
  // Android refuses this type unless the app is visible and may use the microphone.
  call: {
    serviceType: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
    importance: AndroidImportance.LOW,
    options: { category: AndroidCategory.CALL },
  },
  incomingCall: {
    serviceType: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
    importance: AndroidImportance.HIGH,
    options: { category: AndroidCategory.CALL, fullScreenAction: OPEN_APP_ACTION },
  },
};

async function showNotification(reasons) {
  const [reason] = reasons;
  const { importance, options } = REASONS[reason];
  const title = i18next.t(`foregroundService.${reason}.title`);
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body: i18next.t(`foregroundService.${reason}.body`),
    android: {
      channelId: await notifee.createChannel({ id: reason, name: title, importance }),
      asForegroundService: true,
      foregroundServiceTypes: reasons.map((name) => REASONS[name].serviceType),
      ongoing: true,
      autoCancel: false,
      pressAction: OPEN_APP_ACTION,
      ...options,
    },
  });
}

function createAndroidService() {
  const activeReasons = new Set();
  const mutex = new Mutex();
  let finishTask = () => {};

  // JavaScript timers run in the background only while this task is pending.
  notifee.registerForegroundService(() => new Promise((resolve) => (finishTask = resolve)));
  // A tap opens the app by itself, but the library warns about an event without a handler.
  notifee.onBackgroundEvent(async () => {});

  async function updateService() {
    const reasons = Object.keys(REASONS).filter((reason) => activeReasons.has(reason));
    if (reasons.length > 0) {
      await showNotification(reasons);
    } else {
      await notifee.stopForegroundService();
      finishTask();
    }
  }

  return {
    addReason(reason) {
      activeReasons.add(reason);
      return mutex.runExclusive(updateService);
    },

    removeReason(reason) {
      activeReasons.delete(reason);
      return mutex.runExclusive(updateService);
    },
  };
}

/**
 * Android's one foreground service, which runs while any key of REASONS is active. iOS has none:
 * its `audio` background mode keeps a call running.
 */
export const foregroundService =
  Platform.OS === 'android'
    ? createAndroidService()
    : { addReason: async () => {}, removeReason: async () => {} };
