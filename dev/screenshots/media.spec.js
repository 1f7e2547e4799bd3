import { randomBytes } from 'node:crypto';

import { captureScreen } from './capture';
import { createPhotoFile, denyCamera, setCameraArtwork } from './sample-media';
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

test('media', async ({ createPhone, server }) => {
  const [amara, ben] = await createChatPair(createPhone, {
    recipientOptions: {
      overrides: { network: { isCostUnknown: true }, deniedPermissions: ['gallery'] },
    },
  });
  const photo = await createPhotoFile(amara, 'lake');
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
  await captureScreen(amara, 'media-video-sent');
  await amara.getButton('Open video').click();
  await captureScreen(amara, 'media-video-viewer');
});

test('a denied camera', async ({ createPhone, server }) => {
  const amara = await createPhone('Amara Sample');
  await amara.startChat(await server.createClient('Ben Example'));
  await denyCamera(amara);
  await openCamera(amara);
  await expect(amara.getButton('Open settings')).toBeVisible();
  await captureScreen(amara, 'media-camera-denied');
});
