import { expect, test } from './support/fixtures';
import {
  addExif,
  attachFiles,
  chooseFiles,
  createChatPair,
  createImageFile,
  exportFile,
  GPS_MARKER,
  inspectImage,
  saveFromViewer,
  sendPreview,
} from './support/media';

// The quarter in which each EXIF orientation shows the stored top-left one, in reading order.
const SUN_QUARTER_BY_ORIENTATION = { 1: 0, 2: 1, 3: 3, 4: 2, 5: 0, 6: 1, 7: 3, 8: 2 };
const ORIENTATIONS = Object.keys(SUN_QUARTER_BY_ORIENTATION).map(Number);

const TWO_FRAME_GIF = Buffer.from(
  '47494638396101000100800000ff00000000ff' +
    '21f904000a0000002c0000000001000100000202440100' +
    '21f904000a0000002c00000000010001000002024c01003b',
  'hex',
);

const findSunQuarter = ({ quarterColors }) => quarterColors.findIndex(([red]) => red > 200);

test('photos arrive upright, without location and not enlarged', async ({ createPhone }) => {
  const [amara, ben] = await createChatPair(createPhone);
  const file = await createImageFile(amara, 640, 480);
  await attachFiles(
    amara,
    'Gallery',
    ORIENTATIONS.map((orientation) => addExif(file, orientation)),
  );
  await sendPreview(amara);

  await ben.getButton('Open photo').last().click();
  await expect(ben.getText(/^\d of 8$/)).toBeVisible();
  for (const orientation of ORIENTATIONS) {
    await ben.page.getByRole('radio', { name: `${orientation} of 8` }).click();
    await expect(ben.getText(`${orientation} of 8`)).toBeVisible();
    const { buffer } = await exportFile(ben, ben.getButton('Save'));
    const image = await inspectImage(ben, buffer);
    expect([image.width, image.height]).toEqual(orientation < 5 ? [640, 480] : [480, 640]);
    expect(findSunQuarter(image)).toBe(SUN_QUARTER_BY_ORIENTATION[orientation]);
    expect(buffer.includes('EXIF') || buffer.includes(GPS_MARKER)).toBe(false);
  }
});

test('an avatar is upright in every EXIF orientation', async ({ installPhone }) => {
  const amara = await installPhone('Amara Sample');
  await amara.signIn();
  const file = await createImageFile(amara, 300, 300);
  for (const orientation of ORIENTATIONS) {
    await chooseFiles(amara, 'Add photo', addExif(file, orientation));
    const uri = await amara.page.locator('img[src^="data:image/webp"]').getAttribute('src');
    const image = await inspectImage(amara, Buffer.from(uri.split(',')[1], 'base64'));
    expect(findSunQuarter(image)).toBe(SUN_QUARTER_BY_ORIENTATION[orientation]);
    await amara.getButton('Remove photo').click();
  }
});

test('a panorama and a long screenshot are scaled, or sent whole as a document', async ({
  createPhone,
}) => {
  const [amara, ben] = await createChatPair(createPhone);
  const screenshot = await createImageFile(amara, 1080, 10_000);
  await attachFiles(amara, 'Gallery', [await createImageFile(amara, 12_000, 2000), screenshot]);
  await expect(amara.getButton('Send as a document')).toBeVisible({ timeout: 90_000 });
  await amara.page.getByRole('radio', { name: '2 of 2' }).click();
  await amara.getButton('Send as a document').click();
  await sendPreview(amara);

  const document = await exportFile(ben, ben.getRow(screenshot.name));
  expect(document.buffer.equals(screenshot.buffer)).toBe(true);
  expect(await inspectImage(ben, await saveFromViewer(ben))).toMatchObject({
    width: 1280,
    height: 213,
  });
});

test('black text on transparency lies on white in both themes', async ({ createPhone }) => {
  const [amara, ben] = await createChatPair(createPhone);
  await attachFiles(
    amara,
    'Gallery',
    await createImageFile(amara, 400, 300, { isTransparent: true }),
  );
  await sendPreview(amara);
  const readBackground = async () =>
    (await inspectImage(ben, await ben.getButton('Open photo').screenshot())).quarterColors[0];
  for (const colorScheme of ['dark', 'light']) {
    await ben.page.emulateMedia({ colorScheme });
    await expect.poll(readBackground).toEqual([255, 255, 255, 255]);
  }
});

test('the preview says that a GIF becomes a still, and asks before a caption is lost', async ({
  createPhone,
  server,
}) => {
  const amara = await createPhone('Amara Sample');
  await amara.startChat(await server.createClient('Ben Example'));
  await attachFiles(amara, 'Gallery', {
    name: 'wave.gif',
    mimeType: 'image/gif',
    buffer: TWO_FRAME_GIF,
  });
  await expect(amara.getText('This GIF will be sent as a still picture.')).toBeVisible();

  await amara.getField('Add a caption').fill('Look');
  await amara.getButton('Close').click();
  await expect(amara.getText('Leave without sending?')).toBeVisible();
  await amara.getButton('Discard').click();
  await expect(amara.getText('No messages yet')).toBeVisible();
});

test('on Wi-Fi of unknown cost the app asks once before it auto-downloads', async ({
  createPhone,
}) => {
  const recipientOptions = { overrides: { network: { isCostUnknown: true } } };
  const [amara, ben] = await createChatPair(createPhone, { recipientOptions });
  const file = await createImageFile(amara, 640, 480);
  await attachFiles(amara, 'Gallery', file);
  await sendPreview(amara);
  await expect(ben.getButton('Download')).toBeVisible();
  await ben.getButton('No, it’s free').click();

  await attachFiles(amara, 'Gallery', file);
  await sendPreview(amara);
  await expect(ben.getButton('Open photo')).toHaveCount(2);
  await expect(ben.getText('Do you pay for data')).toBeHidden();
});
