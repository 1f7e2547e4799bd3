import { connectCall, createCallers } from './support/calls';
import { expect, test } from './support/fixtures';
import {
  attachFiles,
  createChatPair,
  createImageFile,
  openCamera,
  readVideoFixture,
  saveFromViewer,
  sendPreview,
} from './support/media';

const senderOptions = { permissions: ['camera', 'microphone'] };

/** In a browser, expo-camera reports that it is ready before its first frame. */
async function pressShutter(phone, label) {
  await phone.page.waitForFunction(() =>
    [...document.querySelectorAll('video')].some(
      (video) => video.srcObject && video.currentTime > 0.5,
    ),
  );
  await phone.getButton(label).click();
}

test('the camera sends a photo and a video', async ({ createPhone }) => {
  const [amara, ben] = await createChatPair(createPhone, { senderOptions });
  await openCamera(amara);
  await pressShutter(amara, 'Take photo');
  await amara.getButton('Retake').click();
  await pressShutter(amara, 'Take photo');
  await sendPreview(amara);
  await expect(ben.getButton('Open photo')).toBeVisible();

  await openCamera(amara);
  await amara.page.getByRole('radio', { name: 'Video · 60 s' }).click();
  await pressShutter(amara, 'Record video');
  await expect(amara.page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
  await amara.getButton('Stop recording').click();
  await sendPreview(amara);
  await expect(ben.getButton('Open video')).toBeVisible();
});

test('a denied camera is explained, and the chat keeps working', async ({
  createPhone,
  server,
}) => {
  const amara = await createPhone('Amara Sample', { permissions: [] });
  await amara.startChat(await server.createClient('Ben Example'));
  await openCamera(amara);
  await expect(amara.getText('Camera is off for Pipit')).toBeVisible();
  await expect(amara.getButton('Open settings')).toBeVisible();
  await amara.getButton('Not now').click();
  await amara.sendText('No camera today');
});

test('a gallery video arrives within 480p and 500 kbps, and plays', async ({ createPhone }) => {
  const [amara, ben] = await createChatPair(createPhone);
  await attachFiles(amara, 'Gallery', readVideoFixture('located-720p.mp4'));
  await sendPreview(amara);

  const received = await saveFromViewer(ben);
  expect((received.length * 8) / 3).toBeLessThanOrEqual(500_000);
  expect(received.includes('48.8584')).toBe(false);
  const video = ben.page.locator('video');
  await video.evaluate((element) => element.play());
  await expect(video).toHaveJSProperty('ended', true);
  await expect(video).toHaveJSProperty('videoHeight', 480);
});

test('a video over 60 seconds is refused with the limit', async ({ createPhone, server }) => {
  const amara = await createPhone('Amara Sample');
  await amara.startChat(await server.createClient('Ben Example'));
  await attachFiles(amara, 'Gallery', readVideoFixture('62-seconds.mp4'));
  await expect(amara.getText('The limit is 60 seconds.')).toBeVisible();
  await expect(amara.getButton('Send')).toBeDisabled();
});

test('Remove takes the refused video out of a selection', async ({ createPhone, server }) => {
  const amara = await createPhone('Amara Sample');
  await amara.startChat(await server.createClient('Ben Example'));
  const photo = await createImageFile(amara, 320, 240);
  await attachFiles(amara, 'Gallery', [photo, readVideoFixture('62-seconds.mp4')]);
  await amara.getButton('Remove').click();
  await sendPreview(amara);
  await expect(amara.getButton('Open photo')).toBeVisible();
});

test('a call disables the camera and video playback', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await attachFiles(amara, 'Gallery', readVideoFixture('located-720p.mp4'));
  await sendPreview(amara);
  await connectCall(amara, ben);
  await amara.getButton('Minimise call').click();

  await openCamera(amara);
  await expect(amara.getText('You’re on a call')).toBeVisible();
  await amara.getButton('Close').click();
  await amara.getButton('Open video').click();
  await expect(amara.getText('Videos can play once your call ends.')).toBeVisible();
});
