import { Platform } from 'react-native';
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
    ['Call in progress', [MICROPHONE, REMOTE_MESSAGING]],
    ['Call in progress', [MICROPHONE]],
  ];
  expect(notifications).toEqual(Platform.select({ android: androidNotifications, ios: [] }));
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('one audio session spans the ringback and the call', () => {
  for (const mode of ['call', 'ringback', 'call', 'idle']) {
    callAudio.setState({ mode, isSpeakerOn: false });
  }
  for (const method of ['start', 'startRingback', 'stopRingback', 'stop']) {
    expect(InCallManager[method]).toHaveBeenCalledTimes(1);
  }
});

test('a denied permission gives no stream', async () => {
  mediaDevices.getUserMedia.mockRejectedValue({ name: 'SecurityError' });
  expect(await webRtc.openStream({ audio: true })).toBeNull();
});
