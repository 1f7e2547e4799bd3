import { expect } from '@playwright/test';

/** Resolves to Riley's `phone` with its chat open, the HeadlessClient `ben`, and Riley's `userId`. */
export async function openChatWithBen({ createPhone, server }, phoneOptions) {
  const [phone, ben] = await Promise.all([
    createPhone('Riley Sample', phoneOptions),
    server.createClient('Ben Example'),
  ]);
  const userId = await ben.context.directory.findUserId(phone.phoneE164);
  await phone.startChat(ben);
  return { phone, ben, userId };
}

/** Holds `locator` until the menu of its message opens. */
export async function openMessageMenu(phone, locator) {
  await locator.hover();
  await phone.page.mouse.down();
  await expect(phone.getButton('Delete for me')).toBeVisible();
  await phone.page.mouse.up();
}

export async function runMessageAction(phone, text, actionLabel) {
  await openMessageMenu(phone, phone.getMessages(text));
  await phone.getButton(actionLabel).click();
}

export function getReactionOption(phone, emoji) {
  return phone.page.getByRole('checkbox', { name: `React with ${emoji}` });
}

export async function reactToMessage(phone, text, emoji) {
  await openMessageMenu(phone, phone.getMessages(text));
  await getReactionOption(phone, emoji).click();
}

/** Drags from the centre of `locator` by `distance` to the right. */
export async function dragRight({ page }, locator, distance) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 20 });
  await page.mouse.up();
}
