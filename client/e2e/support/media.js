import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from './fixtures';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../tests/fixtures/media');

/** The GPSMapDatum that addExif writes. */
export const GPS_MARKER = 'WGS-84 TEST DATUM';

export function readVideoFixture(name) {
  return { name, mimeType: 'video/mp4', buffer: readFileSync(path.join(FIXTURE_DIRECTORY, name)) };
}

/** Runs in the page. The sun, in the top-left quarter, is the only red area. */
function drawScene({ width, height, mimeType, isTransparent }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.scale(width / 100, height / 100);
  const shapes = {
    '#8fd3f0': 'M0 0H100V100H0Z',
    '#f2542d': 'M13 25a12 15 0 1 0 24 0a12 15 0 1 0-24 0',
    '#6db36d': 'M0 70Q35 45 60 62T100 50V100H0Z',
    '#1d87ad': 'M0 78Q50 70 100 84V100H0Z',
  };
  for (const [color, outline] of isTransparent ? [] : Object.entries(shapes)) {
    context.fillStyle = color;
    context.fill(new Path2D(outline));
  }
  if (isTransparent) context.fillText('Black text', 28, 52);
  return canvas.toDataURL(mimeType).split(',')[1];
}

/** Resolves to a file for a file chooser: a landscape, or black text if `isTransparent`. */
export async function createImageFile({ page }, width, height, { isTransparent = false } = {}) {
  const [name, mimeType] = isTransparent ? ['text.png', 'image/png'] : ['photo.jpg', 'image/jpeg'];
  const encoded = await page.evaluate(drawScene, { width, height, mimeType, isTransparent });
  return { name, mimeType, buffer: Buffer.from(encoded, 'base64') };
}

/** Returns the JPEG `file` with an EXIF segment that holds `orientation` and GPS tags. */
export function addExif(file, orientation) {
  const fields = [
    '457869660000 4d4d002a00000008', // Exif and TIFF headers
    `0002 0112000300000001000${orientation}0000 882500040000000100000026 00000000`, // IFD0
    '0003 00010002000000024e000000 000200050000000300000050 001200020000001200000068 00000000', // GPS
    '0000003000000001 0000003300000001 0000001e00000001', // 48° 51′ 30″
  ];
  const content = Buffer.concat([
    Buffer.from(fields.join('').replaceAll(' ', ''), 'hex'),
    Buffer.from(`${GPS_MARKER}\0`),
  ]);
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, content.length + 2]);
  return { ...file, buffer: Buffer.concat([header, content, file.buffer.subarray(2)]) };
}

/** Resolves to the `width` and `height` of an image, and the RGBA of the centre of each quarter. */
export function inspectImage({ page }, buffer) {
  return page.evaluate(async (encoded) => {
    const image = await createImageBitmap(await (await fetch(`data:;base64,${encoded}`)).blob());
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const quarterColors = [0.25, 0.75].flatMap((y) =>
      [0.25, 0.75].map((x) => [...context.getImageData(x * width, y * height, 1, 1).data]),
    );
    return { width, height, quarterColors };
  }, buffer.toString('base64'));
}

export async function chooseFiles(phone, buttonName, files) {
  const chooserPromise = phone.page.waitForEvent('filechooser');
  await phone.getButton(buttonName).click();
  await (await chooserPromise).setFiles(files);
}

/** `tileName` is 'Gallery' or 'Document'. */
export async function attachFiles(phone, tileName, files) {
  await phone.getButton('Attach').click();
  await chooseFiles(phone, tileName, files);
}

export async function openCamera(phone) {
  await phone.getButton('Attach').click();
  await phone.getButton('Camera').click();
}

export async function sendPreview(phone) {
  await expect(phone.getField('Add a caption')).toBeVisible();
  await phone.getButton('Send').click();
  await expect(phone.getField('Message')).toBeVisible();
}

export async function sendDocumentFile(phone, name, buffer) {
  await attachFiles(phone, 'Document', { name, buffer, mimeType: 'application/pdf' });
  await phone.getButton('Send document').click();
  await expect(phone.getButton('Send document')).toBeHidden();
}

/** Clicks `locator` and resolves to the `name` and `buffer` of the file that leaves the app. */
export async function exportFile({ page }, locator) {
  const downloadPromise = page.waitForEvent('download');
  await locator.click();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

/** Opens the chat's only photo or video, and resolves to the bytes that Save stores. */
export async function saveFromViewer(phone) {
  await phone.getButton(/^Open (photo|video)$/).click();
  return (await exportFile(phone, phone.getButton('Save'))).buffer;
}

/** Resolves to `[sender, recipient]`, each with their chat open. The recipient writes first. */
export async function createChatPair(createPhone, { senderOptions, recipientOptions } = {}) {
  const [sender, recipient] = await Promise.all([
    createPhone('Amara Sample', senderOptions),
    createPhone('Ben Example', recipientOptions),
  ]);
  await recipient.startChat(sender);
  await recipient.sendText('How was the lake?');
  await sender.openChat('How was the lake?');
  return [sender, recipient];
}

export function ageBlobs(server, days) {
  return fetch(`${server.apiUrl}/dev/age-blobs?days=${days}`, { method: 'POST' });
}
