import { expect } from '@playwright/test';

export async function waitForRecordedAudio(phone) {
  await expect(phone.page.getByRole('timer')).toHaveText(/^(?!0:00)\d+:\d\d$/);
}

/** Presses the record button until a second is recorded, and returns the pointer's `{ x, y }`. */
export async function holdRecordButton(phone) {
  const button = phone.getButton('Record voice message');
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  await phone.page.mouse.down();
  await waitForRecordedAudio(phone);
  return { x: x + width / 2, y: y + height / 2 };
}
