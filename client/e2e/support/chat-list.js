import { expect } from '@playwright/test';

/** Sends `texts` from the HeadlessClient `sender` to `phone`, and returns the id of its user. */
export async function sendTextsToPhone(sender, phone, texts) {
  const userId = await sender.context.directory.findUserId(phone.phoneE164);
  for (const text of texts) await sender.sendText(userId, text);
  await expect(phone.getRow(texts.at(-1))).toBeVisible();
  return userId;
}

/** Long-presses the chat row of `name`. */
export async function openChatMenu(phone, name) {
  await phone.getRow(name).hover();
  await phone.page.mouse.down();
  await expect(phone.getButton('Delete chat')).toBeVisible();
  await phone.page.mouse.up();
}

/** Opens the menu of the chat `name`, and presses the buttons `labels` in order. */
export async function runChatAction(phone, name, ...labels) {
  await openChatMenu(phone, name);
  for (const label of labels) await phone.getButton(label).click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

export function getRowIcon(phone, name, label) {
  return phone.getRow(name).getByRole('img', { name: label, exact: true });
}
