import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Longer than the longest transition.
const SETTLE_MS = 500;

/** Saves the screen of `phone` as `<name>-dark.png` and `<name>-light.png`. */
export async function captureScreen({ page }, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`) });
  }
}
