import { Mutex } from 'async-mutex';
import i18next from 'i18next';
import { AppState, Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';

import { STATE_TIMEOUT_MS } from '../calls/call-states';

const SERVICE_NOTIFICATION_ID = 'foreground-service';
const RING_NOTIFICATION_ID = 'incoming-call';
const OPEN_APP_ACTION = { id: 'default', launchActivity: 'default' };
const {
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
  FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING: REMOTE_MESSAGING,
} = AndroidForegroundServiceType;

// The texts of a reason are under `foregroundService.<reason>` in the language files.
const REASONS = {
  call: {
    importance: AndroidImportance.LOW,
    options: { category: AndroidCategory.CALL },
  },
  incomingCall: {
    importance: AndroidImportance.HIGH,
    options: {
      category: AndroidCategory.CALL,
      fullScreenAction: OPEN_APP_ACTION,
      timeoutAfter: STATE_TIMEOUT_MS,
    },
  },
  stayConnected: {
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

/** Not the service's notification: Android launches a full-screen action only for a new one. */
function updateRingNotification(isRinging) {
  return isRinging
    ? showNotification(RING_NOTIFICATION_ID, 'incomingCall')
    : notifee.cancelDisplayedNotification(RING_NOTIFICATION_ID);
}

function createAndroidService() {
  const activeReasons = new Set();
  const mutex = new Mutex();
  let runningTypes = [];
  let finishTask = () => {};

  // JavaScript timers run in the background only while this task is pending.
  notifee.registerForegroundService(() => new Promise((resolve) => (finishTask = resolve)));
  // A tap opens the app by itself, but the library warns about an event without a handler.
  notifee.onBackgroundEvent(async () => {});

  function getServiceType(reason) {
    // Requesting the microphone type from the background crashes the app on Android 14.
    const canUseMicrophone =
      AppState.currentState === 'active' || runningTypes.includes(MICROPHONE);
    return reason === 'call' && canUseMicrophone ? MICROPHONE : REMOTE_MESSAGING;
  }

  async function startService() {
    const types = [...new Set([...activeReasons].map(getServiceType))];
    const shownReason = activeReasons.has('call') ? 'call' : 'stayConnected';
    await showNotification(SERVICE_NOTIFICATION_ID, shownReason, {
      asForegroundService: true,
      foregroundServiceTypes: types,
    });
    runningTypes = types;
  }

  async function stopService() {
    // The library starts an idle service in order to stop it, and crashes if that is refused.
    if (runningTypes.length === 0) return;
    runningTypes = [];
    await notifee.stopForegroundService();
    finishTask();
  }

  async function updateService() {
    try {
      // It comes first, because the service may be refused in the background.
      await updateRingNotification(activeReasons.has('incomingCall') && !activeReasons.has('call'));
    } finally {
      // Unlike that notification, the service works without the notification permission.
      await (activeReasons.size > 0 ? startService() : stopService());
    }
  }

  AppState.addEventListener('change', async (state) => {
    if (state === 'active' && activeReasons.has('call')) await mutex.runExclusive(updateService);
  });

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
