import { captureScreen } from './capture';
import { rejectMediaRequests } from './sample-media';
import { expect, test } from '../../client/e2e/support/fixtures';
import { holdRecordButton } from '../../client/e2e/support/recording';
import { DAY_MS, MINUTE_MS } from '../../client/src/constants/time';
import { sendMessage } from '../../client/src/messaging/outgoing-messages';
import { sendVoiceNote } from '../testing/voice-notes';

let phone;
let ben;
let userId;

test.beforeEach(async ({ createPhone, server }) => {
  ben = await server.createClient('Ben Example');
  phone = await createPhone('Riley Sample', { permissions: ['microphone'] });
  userId = await ben.context.directory.findUserId(phone.phoneE164);
  await phone.startChat(ben);
  await phone.sendText('How was the lake?');
});

test('voice notes', async () => {
  await sendVoiceNote(ben, userId);
  await expect(phone.getButton('Play voice message')).toBeEnabled();
  await ben.sendText(userId, 'Tell me everything. A voice note is fine!');
  const { x, y } = await holdRecordButton(phone);
  await captureScreen(phone, 'voice-held');
  await phone.page.mouse.move(x, y - 80);
  await phone.page.mouse.up();
  await captureScreen(phone, 'voice-locked');
  await phone.getButton('Stop recording').click();
  await captureScreen(phone, 'voice-draft');
  await phone.setOnline(false);
  await phone.getButton('Send voice message').click();
  await captureScreen(phone, 'voice-queued');
  await phone.setOnline(true);
  await expect(phone.getStatus('KB', 'Delivered')).toBeVisible();
  await phone.getMessages('0:08').getByRole('button').first().click();
  await captureScreen(phone, 'voice-playing');
  await phone.setOverrides({ deniedPermissions: ['microphone'] });
  await phone.getButton('Record voice message').click();
  await captureScreen(phone, 'voice-denied');
});

test('a voice recording error', async () => {
  await rejectMediaRequests(phone, 'audio');
  await phone.getButton('Record voice message').hover();
  await phone.page.mouse.down();
  await phone.getText('Couldn’t record').waitFor();
  await phone.page.mouse.up();
  await captureScreen(phone, 'voice-recording-error');
});

test('stickers and location', async () => {
  await phone.getButton('Stickers').click();
  await phone.getButton('Party sticker').click();
  await captureScreen(phone, 'stickers-tray');
  await phone.getButton('Show keyboard').click();

  const overridesByState = {
    denied: { deniedPermissions: ['location'] },
    off: { deniedPermissions: [], isLocationServiceDisabled: true },
    searching: { isLocationServiceDisabled: false, positionDelayMs: 60_000 },
    approximate: {
      positionDelayMs: 0,
      position: { latitude: 38.9, longitude: -77, accuracyM: 2000 },
    },
    picker: { position: null },
  };
  for (const [state, overrides] of Object.entries(overridesByState)) {
    await phone.setOverrides(overrides);
    await phone.getButton('Attach').click();
    await phone.getButton('Location').click();
    await captureScreen(phone, `location-${state}`);
    await phone.getButton(state === 'picker' ? 'Send location' : 'Close').click();
  }
  const details = { latitude: 38.8899, longitude: -77.0091, accuracyM: 30 };
  await sendMessage(ben.context, userId, { kind: 'location', details });
  await expect(phone.getMessages('km away')).toBeVisible();
  await captureScreen(phone, 'location-bubbles');
  await phone.getMessages('km away').getByRole('button').click();
  await captureScreen(phone, 'location-map');
});

test('a slow GPS fix', async () => {
  await phone.setOverrides({ positionDelayMs: DAY_MS });
  await phone.page.clock.install();
  await phone.getButton('Attach').click();
  await phone.getButton('Location').click();
  await phone.getButton('Send location').waitFor();
  await phone.page.clock.fastForward(MINUTE_MS);
  await phone.getText('Still looking').waitFor();
  await captureScreen(phone, 'location-slow');
});
