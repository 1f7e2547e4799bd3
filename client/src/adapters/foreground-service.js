import { Mutex } from 'async-mutex';
import i18next from 'i18next';
import { Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';

import { STATE_TIMEOUT_MS } from '../calls/call-states';

const SERVICE_NOTIFICATION_ID = 'foreground-service';
const RING_NOTIFICATION_ID = 'incoming-call';
const OPEN_APP_ACTION = { id: 'default', launchActivity: 'default' };

// The texts of a reason are under `foregroundService.<reason>` in the language files.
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
    options: {
      category: AndroidCategory.CALL,
      fullScreenAction: OPEN_APP_ACTION,
      timeoutAfter: STATE_TIMEOUT_MS,
    },
  },
  stayConnected: {
    serviceType: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
    importance: AndroidImportance.LOW,
    options: { category: AndroidCategory.SERVICE },
  },
};

async function showNotification(id, reason, serviceOptions) {
  const { importance, options } = REASONS[reason];
  const title = i18next.t(`foregroundService.${reason}.title`);
  await notifee.displayNotification({
    id,
    title,
    body: i18next.t(`foregroundService.${reason}.body`),
    android: {
      channelId: await notifee.createChannel({ id: reason, name: title, importance, badge: false }),
      smallIcon: 'notification_icon',
      ongoing: true,
      autoCancel: false,
      pressAction: OPEN_APP_ACTION,
      ...options,
      ...serviceOptions,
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
    // Android launches a full-screen action only for a new notification. This one comes first,
    // because the service may be refused in the background.
    if (activeReasons.has('incomingCall') && !activeReasons.has('call')) {
      await showNotification(RING_NOTIFICATION_ID, 'incomingCall');
    } else {
      await notifee.cancelDisplayedNotification(RING_NOTIFICATION_ID);
    }
    if (reasons.length > 0) {
      const shownReason = reasons.includes('call') ? 'call' : 'stayConnected';
      await showNotification(SERVICE_NOTIFICATION_ID, shownReason, {
        asForegroundService: true,
        foregroundServiceTypes: [...new Set(reasons.map((name) => REASONS[name].serviceType))],
      });
    } else {
      await notifee.stopForegroundService();
      finishTask();
    }
  }

  return {
    isSupported: true,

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
    : { isSupported: false, addReason: async () => {}, removeReason: async () => {} };
