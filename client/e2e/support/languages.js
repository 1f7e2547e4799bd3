import { expect } from '@playwright/test';

import { openSettings, selectOption } from './settings';

/** Selects the language `name` from the Chats screen of a phone that is in English. */
export async function selectLanguage(phone, name) {
  await openSettings(phone, 'Language');
  await selectOption(phone, 'Language', name);
}

export function expectLayoutDirection({ page }, direction) {
  return expect(page.locator('html')).toHaveAttribute('dir', direction);
}

/** As selectLanguage, and waits for the restart at the Chats screen. */
export async function switchToArabic(phone) {
  await selectLanguage(phone, 'العربية');
  await expectLayoutDirection(phone, 'rtl');
}

/** Waits until `leftLocator` is drawn to the left of `rightLocator`. */
export function expectLeftOf(leftLocator, rightLocator) {
  const readX = async (locator) => (await locator.boundingBox()).x;
  const readDistance = async () => (await readX(rightLocator)) - (await readX(leftLocator));
  return expect.poll(readDistance).toBeGreaterThan(0);
}

/** Returns the ASCII digits and plus signs of `locator` as they are drawn, from left to right. */
export function readDrawnNumber(locator) {
  return locator.evaluate(({ firstChild: textNode }) => {
    function getX({ index }) {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + 1);
      return range.getBoundingClientRect().x;
    }
    const matches = [...textNode.data.matchAll(/[\d+]/g)];
    return matches.sort((first, second) => getX(first) - getX(second)).join('');
  });
}
