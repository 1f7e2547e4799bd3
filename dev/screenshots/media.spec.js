import { randomBytes } from 'node:crypto';

import { captureScreen } from './capture';
import { createPhotoFile, rejectMediaRequests, setCameraArtwork } from './sample-media';
import { expect, test } from '../../client/e2e/support/fixtures';
import {
  ageBlobs,
  attachFiles,
  chooseFiles,
  createChatPair,
  openCamera,
  readVideoFixture,
  sendDocumentFile,
  sendPreview,
} from '../../client/e2e/support/media';
import { openChatWithBen } from '../../client/e2e/support/message-actions';
import { DAY_MS } from '../../client/src/constants/time';
import { sendDocument } from '../testing/attachments';

test('media', async ({ createPhone, server }) => {
  const [amara, ben] = await createChatPair(createPhone, {
    recipientOptions: {
      overrides: { network: { isCostUnknown: true }, deniedPermissions: ['gallery'] },
    },
  });
  const photo = await createPhotoFile(amara, 'lake');
  await amara.getButton('Accept').click();
  await amara.getButton('Attach').click();
  await captureScreen(amara, 'media-sheet');
  await chooseFiles(amara, 'Gallery', photo);
  await sendPreview(amara);
  await expect(ben.getButton('Download')).toBeVisible();
  await captureScreen(ben, 'media-wifi-question');
  await ageBlobs(server, 8);
  await ben.getButton('No, it’s free').click();

  await attachFiles(amara, 'Gallery', [photo, await createPhotoFile(amara, 'lighthouse')]);
  await amara.getField('Add a caption').fill('Worth the early start');
  await expect(amara.getButton('Send')).toBeEnabled();
  await captureScreen(amara, 'media-preview');
  await sendPreview(amara);
  await attachFiles(amara, 'Document', {
    name: 'Campsite guide.pdf',
    mimeType: 'application/pdf',
    buffer: randomBytes(1_400_000),
  });
  await captureScreen(amara, 'media-document');
  await amara.getButton('Send document').click();
  await expect(ben.getText('Campsite guide.pdf')).toBeVisible();
  await captureScreen(ben, 'media-received');
  await ben.getButton('Open photo').last().click();
  await captureScreen(ben, 'media-viewer');
  await ben.getButton('Save').click();
  await captureScreen(ben, 'media-saving-denied');

  await amara.setOnline(false);
  await sendDocumentFile(amara, 'Tide tables.pdf', randomBytes(300_000));
  await amara.getButton('Cancel upload').click();
  await attachFiles(
    amara,
    'Gallery',
    await createPhotoFile(amara, 'lake', { width: 4000, height: 800 }),
  );
  await expect(amara.getButton('Send as a document')).toBeVisible();
  await captureScreen(amara, 'media-panorama');
  await sendPreview(amara);
  await captureScreen(amara, 'media-sent');
  await amara.setOnline(true);
  await attachFiles(amara, 'Gallery', readVideoFixture('62-seconds.mp4'));
  await amara.getText('This can’t be sent').waitFor();
  await captureScreen(amara, 'media-refused');
});

test('camera', async ({ createPhone, server }) => {
  const amara = await createPhone('Amara Sample', { permissions: ['camera', 'microphone'] });
  await amara.startChat(await server.createClient('Ben Example'));
  await setCameraArtwork(amara, 'lighthouse');
  await openCamera(amara);
  await captureScreen(amara, 'media-camera');
  await amara.page.getByRole('radio', { name: 'Video · 60 s' }).click();
  await amara.getButton('Record video').click();
  await captureScreen(amara, 'media-recording');
  await amara.getButton('Stop recording').click();
  await expect(amara.getButton('Send')).toBeEnabled();
  await captureScreen(amara, 'media-video-preview');
  await sendPreview(amara);
  await amara.getStatus(/\d:\d\d/, 'Delivered').waitFor();
  await captureScreen(amara, 'media-video-sent');
  await amara.getButton('Open video').click();
  await captureScreen(amara, 'media-video-viewer');
});

test('a denied camera', async ({ createPhone, server }) => {
  const amara = await createPhone('Amara Sample');
  await amara.startChat(await server.createClient('Ben Example'));
  await rejectMediaRequests(amara, 'video');
  await openCamera(amara);
  await expect(amara.getButton('Open settings')).toBeVisible();
  await captureScreen(amara, 'media-camera-denied');
});

test('video recording failures', async ({ createPhone, server }) => {
  const permissions = ['camera', 'microphone'];
  const { phone } = await openChatWithBen({ createPhone, server }, { permissions });
  await setCameraArtwork(phone, 'lighthouse');
  await openCamera(phone);
  await expect(phone.getButton('Take photo')).toBeEnabled();
  await rejectMediaRequests(phone, 'audio');
  await phone.page.getByRole('radio', { name: 'Video · 60 s' }).click();
  await phone.getButton('Open settings').waitFor();
  await captureScreen(phone, 'media-microphone-denied');

  await phone.getButton(/without sound/).click();
  await phone.page.evaluate(() => {
    MediaRecorder.prototype.start = () => {
      throw new Error('MediaRecorder cannot start.');
    };
    // A reported error would fail the test.
    globalThis.reportError = () => {};
  });
  await phone.getButton('Record video').click();
  await phone.page.getByRole('alert').waitFor();
  await captureScreen(phone, 'media-recording-error');
});

test('a video that is compressing or unplayable', async ({ createPhone, server }) => {
  const { phone } = await openChatWithBen({ createPhone, server });
  // The preview transcodes by playing the video, so the progress stays at 40%.
  await phone.page.evaluate(() => {
    HTMLVideoElement.prototype.play = async function seekVideo() {
      this.currentTime = 0.4 * this.duration;
    };
  });
  await attachFiles(phone, 'Gallery', readVideoFixture('located-720p.mp4'));
  await expect(phone.getButton('Send')).toBeEnabled();
  await phone.getButton('Send').click();
  await phone.getText('Making the video smaller… 40%').waitFor();
  await captureScreen(phone, 'media-compressing');

  await phone.page.locator('video').dispatchEvent('error', { bubbles: false });
  await phone.getText('can’t play this video').waitFor();
  await captureScreen(phone, 'media-playback-error');
});

test('files that cannot be sent', async ({ createPhone, server }) => {
  const { phone } = await openChatWithBen({ createPhone, server });
  const emptyFile = { name: 'Notes.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) };
  await attachFiles(phone, 'Document', emptyFile);
  await phone.getText('This file is empty').waitFor();
  await captureScreen(phone, 'media-sheet-error');
  const files = [await createPhotoFile(phone, 'lake'), readVideoFixture('62-seconds.mp4')];
  await chooseFiles(phone, 'Gallery', files);
  await phone.getText('Remove what can’t be sent').waitFor();
  await captureScreen(phone, 'media-partly-refused');
});

test('unfinished downloads', async ({ createPhone, server }) => {
  const { phone, ben, userId } = await openChatWithBen({ createPhone, server });
  const fileNames = ['Ferry times.pdf', 'Trail map.pdf', 'Campsite guide.pdf'];
  for (const fileName of fileNames) {
    await sendDocument(ben, userId, { fileName, bytes: new Uint8Array(1_100_000) });
    await phone.getMessages(fileName).waitFor();
  }
  const startDownload = (fileName) => phone.getMessages(fileName).getByLabel('Download').click();
  await phone.page.route('**/blobs/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: randomBytes((await response.body()).length) });
  });
  await startDownload(fileNames[0]);
  await phone.getButton('Retry download').waitFor();
  await phone.page.route('**/blobs/*', () => {});
  await startDownload(fileNames[1]);
  await phone.goBack();
  await phone.page.clock.setSystemTime(Date.now() + 5.5 * DAY_MS);
  await phone.openChat('Ben Example');
  await phone.getText('Expires in').waitFor();
  await captureScreen(phone, 'media-downloads');
});

test('a deleted message', async ({ createPhone, server }) => {
  const { phone } = await openChatWithBen({ createPhone, server });
  const chatUrl = phone.page.url();
  await phone.page.goto(`${chatUrl}/viewer?messageId=deleted`);
  await phone.getText('No longer available').waitFor();
  await captureScreen(phone, 'media-viewer-removed');
  await phone.page.goto(`${chatUrl}/messages/deleted`);
  await phone.getText('no longer on this phone').waitFor();
  await captureScreen(phone, 'message-details-removed');
});
