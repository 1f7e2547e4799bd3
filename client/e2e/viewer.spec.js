import { expect, test } from './support/fixtures';
import { switchToArabic } from './support/languages';
import { attachFiles, createImageFile, sendPreview } from './support/media';
import ar from '../src/lang/ar.json';
import en from '../src/lang/en.json';

const SCREEN_WIDTH = 390;
const SWIPE_DISTANCE = 260;

const LAYOUTS = [
  { direction: 'left-to-right', texts: en, backwardDistance: SWIPE_DISTANCE },
  { direction: 'right-to-left', texts: ar, backwardDistance: -SWIPE_DISTANCE },
];

/** Sends `photoCount` photos and opens the last one in the language of `texts`. */
async function openViewer({ createPhone, server }, { texts, photoCount }) {
  const phone = await createPhone('Amara Sample');
  await phone.startChat(await server.createClient('Ben Example'));
  const file = await createImageFile(phone, 320, 240);
  await attachFiles(phone, 'Gallery', Array(photoCount - 1).fill(file));
  await sendPreview(phone);
  await attachFiles(phone, 'Gallery', file);
  await phone.getField('Add a caption').fill('Last');
  await sendPreview(phone);
  if (texts === ar) {
    await phone.goBack();
    await switchToArabic(phone);
    await phone.openChat('Ben Example');
  }
  await phone.getMessages('Last').getByRole('button', { name: texts.media.open.image }).click();
  const photo = phone.page.getByRole('img', { name: texts.media.kind.image, exact: true });
  return { phone, photo, thumbnails: phone.page.getByRole('radio') };
}

async function expectPage({ photo, thumbnails }, index) {
  await expect(thumbnails.nth(index)).toBeChecked();
  await expect.poll(() => photo.boundingBox()).toMatchObject({ x: 0, width: SCREEN_WIDTH });
}

async function swipePage({ phone: { page } }, distance) {
  const startX = (SCREEN_WIDTH - distance) / 2;
  await page.mouse.move(startX, 400);
  await page.mouse.down();
  await page.mouse.move(startX + distance, 400, { steps: 20 });
  await page.mouse.up();
}

async function zoomIn({ phone, photo }) {
  await expect(photo).toBeVisible();
  await phone.page.mouse.dblclick(SCREEN_WIDTH / 2, 400);
  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(SCREEN_WIDTH * 2.5);
}

for (const { direction, texts, backwardDistance } of LAYOUTS) {
  test(`swipes turn the pages in ${direction} order`, async ({ createPhone, server }) => {
    const viewer = await openViewer({ createPhone, server }, { texts, photoCount: 3 });
    await expectPage(viewer, 2);
    await swipePage(viewer, backwardDistance);
    await expectPage(viewer, 1);
    await swipePage(viewer, backwardDistance);
    await expectPage(viewer, 0);
    await swipePage(viewer, -backwardDistance);
    await expectPage(viewer, 1);
  });

  test(`the ${direction} thumbnails scroll to the open photo`, async ({ createPhone, server }) => {
    const { thumbnails } = await openViewer({ createPhone, server }, { texts, photoCount: 8 });
    await expect(thumbnails.nth(7)).toBeInViewport({ ratio: 0.9 });
  });
}

test('a swipe pans a zoomed photo and keeps its page', async ({ createPhone, server }) => {
  const viewer = await openViewer({ createPhone, server }, { texts: en, photoCount: 2 });
  await zoomIn(viewer);
  const { x: initialX } = await viewer.photo.boundingBox();
  await swipePage(viewer, SWIPE_DISTANCE);
  await expect.poll(async () => (await viewer.photo.boundingBox()).x).toBeGreaterThan(initialX);
  await expect(viewer.thumbnails.nth(1)).toBeChecked();
});

test('a thumbnail shows its photo without an earlier zoom', async ({ createPhone, server }) => {
  const viewer = await openViewer({ createPhone, server }, { texts: en, photoCount: 2 });
  await zoomIn(viewer);
  for (const index of [0, 1]) {
    await viewer.thumbnails.nth(index).click();
    await expectPage(viewer, index);
  }
});
