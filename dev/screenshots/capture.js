import path from 'node:path';

import { expectAccessibleScreen } from '../../client/e2e/support/accessibility';
import { test } from '../../client/e2e/support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const TIMEOUT_PER_SCREEN_MS = 30_000;

/** Runs in the page. expo-image loads lazily, and so would never decode an image off screen. */
async function decodeImages() {
  const images = [...document.images].map((image) => Object.assign(image, { loading: 'eager' }));
  await Promise.allSettled(images.map((image) => image.decode()));
}

/** Checks the screen of `phone` in each display mode, and saves it as `<name>-<mode>.png`. */
export function captureScreen(phone, name) {
  test.setTimeout(test.info().timeout + TIMEOUT_PER_SCREEN_MS);
  return expectAccessibleScreen(phone, name, async (modeName) => {
    await phone.page.evaluate(decodeImages);
    await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${modeName}.png`) });
  });
}
