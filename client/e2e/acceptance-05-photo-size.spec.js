import { expect, test } from './support/fixtures';
import {
  attachFiles,
  createChatPair,
  createImageFile,
  inspectImage,
  saveFromViewer,
  sendPreview,
} from './support/media';

test('under Data saver a 4000 px photo arrives as a WebP of 1280 px', async ({ createPhone }) => {
  const [amara, ben] = await createChatPair(createPhone);
  await attachFiles(amara, 'Gallery', await createImageFile(amara, 4000, 3000));
  const dataSaverOption = amara.page.getByRole('radio', { name: /Data saver/ });
  await expect(dataSaverOption).toBeChecked();
  const optionText = await dataSaverOption.textContent();
  await amara.getField('Add a caption').fill('Worth the early start');
  await sendPreview(amara);

  await expect(ben.getMessages('Worth the early start')).toBeVisible();
  const photo = await saveFromViewer(ben);
  expect(photo.toString('latin1', 8, 12)).toBe('WEBP');
  expect(await inspectImage(ben, photo)).toMatchObject({ width: 1280, height: 960 });
  expect(optionText).toContain(`${Math.ceil(photo.length / 1000)} KB`);
});
