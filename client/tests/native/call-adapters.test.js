import { AppState, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';
import { mediaDevices } from 'react-native-webrtc';

import { callAudio } from '../../src/adapters/call-audio';
import { foregroundService } from '../../src/adapters/foreground-service';
import { webRtc } from '../../src/adapters/web-rtc';
import '../../src/lang/i18n';

const {
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
  FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING: REMOTE_MESSAGING,
} = AndroidForegroundServiceType;

const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);

async function setAppState(state) {
  AppState.currentState = state;
  await Promise.all(appStateListeners.map((listener) => listener(state)));
}

beforeEach(async () => {
  await setAppState('active');
  notifee.displayNotification.mockReset();
  notifee.stopForegroundService.mockReset();
});

test('the foreground service follows its reasons, on Android alone', async () => {
  await foregroundService.addReason('incomingCall');
  await foregroundService.addReason('call');
  await foregroundService.removeReason('incomingCall');
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  await foregroundService.removeReason('call');

  const notifications = notifee.displayNotification.mock.calls.map(([{ title, android }]) => [
    title,
    android.foregroundServiceTypes,
  ]);
  const androidNotifications = [
    ['Incoming call', undefined],
    ['Staying connected', [REMOTE_MESSAGING]],
    ['Call in progress', [REMOTE_MESSAGING, MICROPHONE]],
    ['Call in progress', [MICROPHONE]],
  ];
  expect(notifications).toEqual(Platform.select({ android: androidNotifications, ios: [] }));
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a call that starts in the background takes the microphone type on the return', async () => {
  await setAppState('background');
  await foregroundService.addReason('call');
  await setAppState('active');
  await foregroundService.removeReason('call');
  expect(
    notifee.displayNotification.mock.calls.map(([{ android }]) => android.foregroundServiceTypes),
  ).toEqual(Platform.select({ android: [[REMOTE_MESSAGING], [MICROPHONE]], ios: [] }));
});

test('a service that the system refused is not stopped', async () => {
  notifee.displayNotification.mockRejectedValue(new Error('startForegroundService() not allowed'));
  await Promise.allSettled([foregroundService.addReason('stayConnected')]);
  await foregroundService.removeReason('stayConnected');
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('a ringing call starts the service without the notification permission', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('POST_NOTIFICATIONS is not granted'));
  await Promise.allSettled([foregroundService.addReason('incomingCall')]);
  await foregroundService.removeReason('incomingCall');
  const [notification] = notifee.displayNotification.mock.lastCall ?? [];
  expect(notification?.android.asForegroundService ?? false).toBe(Platform.OS === 'android');
});

test('one audio session spans the ringback and the call', () => {
  for (const mode of ['call', 'ringback', 'call', 'idle']) {
    callAudio.setState({ mode, isSpeakerOn: false });
  }
  for (const method of ['start', 'startRingback', 'stopRingback', 'stop']) {
    expect(InCallManager[method]).toHaveBeenCalledTimes(1);
  }
});

test('the ringback is generated on Android and bundled on iOS', () => {
  callAudio.setState({ mode: 'ringback', isSpeakerOn: false });
  callAudio.setState({ mode: 'idle', isSpeakerOn: false });
  expect(InCallManager.startRingback).toHaveBeenLastCalledWith(
    Platform.select({ android: '_DTMF_', ios: '_BUNDLE_' }),
  );
});

test('the speaker stops the proximity sensor, on iOS alone', () => {
  callAudio.setState({ mode: 'call', isSpeakerOn: true });
  callAudio.setState({ mode: 'idle', isSpeakerOn: false });
  expect(InCallManager.stopProximitySensor).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('a denied permission gives no stream', async () => {
  mediaDevices.getUserMedia.mockRejectedValue({ name: 'SecurityError' });
  expect(await webRtc.openStream({ audio: true })).toBeNull();
});
