import { expect, test } from './support/fixtures';
import { holdRecordButton, waitForRecordedAudio } from './support/recording';
import { sendVoiceNote } from '../../dev/testing/voice-notes';
import { getAttachment } from '../src/db/attachments';
import { parseOgg } from '../src/media/voice/ogg';

let phone;
let ben;
let userId;

test.beforeEach(async ({ createPhone, server }) => {
  [phone, ben] = await Promise.all([
    createPhone('Riley', { permissions: ['microphone'] }),
    server.createClient('Ben Example'),
  ]);
  userId = await ben.context.directory.findUserId(phone.phoneE164);
  await phone.startChat(ben);
  // A stranger's attachments download without a tap only after the recipient has written.
  await phone.sendText('Hello');
  await ben.sendText(userId, 'Hi');
});

const getVoiceBubbles = () => phone.getMessages().filter({ has: phone.page.getByRole('slider') });

async function expectDeliveredVoiceNote() {
  await expect(getVoiceBubbles().getByRole('img', { name: 'Delivered' })).toBeVisible();
}

test('releasing the held button sends the microphone’s audio as Ogg Opus', async () => {
  await holdRecordButton(phone);
  await phone.page.mouse.up();
  await expectDeliveredVoiceNote();
  const message = (await ben.listMessages(userId)).find(({ kind }) => kind === 'voice');
  const readAttachment = () => getAttachment(ben.context.database, message.id);
  await expect.poll(readAttachment).toMatchObject({ downloadState: 'done', mime: 'audio/ogg' });
  const { localPath, sizeBytes } = await readAttachment();
  const { packets } = parseOgg(await ben.adapters.files.readBytes(localPath, 0, sizeBytes));
  expect(packets.length).toBeGreaterThanOrEqual(50);
});

test('sliding sideways cancels the recording', async () => {
  const { x, y } = await holdRecordButton(phone);
  await phone.page.mouse.move(x - 110, y, { steps: 4 });
  await expect(phone.getText('Slide to cancel')).toBeHidden();
  await phone.page.mouse.up();
  await phone.sendText('Never mind');
  await expect(phone.getStatus('Never mind', 'Delivered')).toBeVisible();
  await expect(getVoiceBubbles()).toHaveCount(0);
});

test('sliding up locks the recording', async () => {
  const { x, y } = await holdRecordButton(phone);
  await phone.page.mouse.move(x, y - 80, { steps: 4 });
  await phone.page.mouse.up();
  await phone.getButton('Send voice message').click();
  await expectDeliveredVoiceNote();
});

test('a recording that is left becomes a draft, which survives a restart', async () => {
  await phone.getButton('Record voice message').click();
  await waitForRecordedAudio(phone);
  await phone.goBack();
  await phone.openChat('Ben Example');
  await expect(phone.getButton('Play voice message')).toBeVisible();
  await phone.page.reload();
  await phone.getButton('Send voice message').click();
  await expectDeliveredVoiceNote();
  await expect(phone.getField('Message')).toBeVisible();
});

test('a received note seeks, changes its speed and plays to the end', async () => {
  await sendVoiceNote(ben, userId);
  await expect(phone.getButton('Play voice message')).toBeEnabled();
  const slider = phone.page.getByRole('slider');
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * 0.3, y: height / 2 } });
  await expect(getVoiceBubbles().getByText('0:02', { exact: true })).toBeVisible();
  await phone.getButton('Playback speed 1×').click();
  await expect(phone.getButton('Playback speed 1.5×')).toBeVisible();
  await phone.getButton('Play voice message').click();
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await expect(phone.getButton('Play voice message')).toBeVisible();
});

test('a note that is not audio says that it cannot be played', async () => {
  await sendVoiceNote(ben, userId, { bytes: new Uint8Array(500) });
  await phone.getButton('Play voice message').click();
  await expect(getVoiceBubbles()).toContainText('This voice message can’t be played.');
});

test('a denied microphone is explained, and texts still work', async () => {
  await phone.page.evaluate(() => (globalThis.previewOverrides.deniedPermissions = ['microphone']));
  await phone.getButton('Record voice message').click();
  await expect(phone.getText('The microphone is off for Pipit')).toBeVisible();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await phone.getButton('Not now').click();
  await phone.sendText('I’ll type it');
});
