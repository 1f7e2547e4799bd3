// Drives the Dial-out and Top up screens of a Phone. The rates are server/dev/sample_rates.csv.
import { expect } from '@playwright/test';

/** $0.02 a minute. */
export const LANDLINE = '+442079460000';
export const BUSY_LANDLINE = '+442079460086';
/** $2.00 a minute, so the smallest pack lasts 60 s. */
export const EXPENSIVE_LANDLINE = '+24762889';

export async function openDialOut(phone) {
  await phone.getButton('Open menu').click();
  await phone.getButton(/^Dial-out/).click();
}

/** Replaces the number on the Dial-out screen by pressing its keys. */
export async function typeNumber(phone, dialString) {
  const deleteKey = phone.getButton('Delete digit');
  await deleteKey.hover();
  await phone.page.mouse.down();
  await expect(phone.getText('Call a mobile or landline')).toBeVisible();
  await phone.page.mouse.up();
  for (const key of dialString) await phone.getButton(key).click();
}

/** Buys a pack from the Dial-out screen, and returns there. */
export async function buyCredit(phone, price) {
  await phone.getButton('Top up').click();
  await phone.page.getByRole('radio', { name: price }).click();
  await phone.getButton(`Pay ${price}`).click();
  await expect(phone.getText(`${price} added`)).toBeVisible();
  await phone.goBack();
}

/** Goes from Chats to Dial-out, buys a pack and types `dialString`. */
export async function prepareCall(phone, price, dialString) {
  await openDialOut(phone);
  await buyCredit(phone, price);
  await typeNumber(phone, dialString);
}

export function setBillingOutcome(phone, billingOutcome) {
  return phone.setOverrides({ billingOutcome });
}
