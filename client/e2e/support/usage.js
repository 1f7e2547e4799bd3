import { CALL_PERMISSIONS } from './calls';
import { acceptSender, deliverDocument, receiveFirstMessage } from './settings';

/** Opens Data usage from the Chats screen. */
export function openDataUsage(phone) {
  return phone.getButton(/^Data usage: /).click();
}

/** Submits the budget sheet of the open Data usage screen. */
export async function submitBudget(phone, sizeText) {
  await phone.getRow('Monthly budget').click();
  await phone.getField('Budget in MB').fill(sizeText);
  await phone.getButton('Save budget').click();
}

/** Sets the budget from the Chats screen, and returns there. */
export async function setBudget(phone, sizeText) {
  await openDataUsage(phone);
  await submitBudget(phone, sizeText);
  await phone.goBack();
}

/** As receiveFirstMessage, with the sender accepted and about 1.7 MB of mobile data used. */
export async function setUpMeteredChat(fixtures) {
  const network = { type: 'cellular', isExpensive: true };
  const chat = await receiveFirstMessage(fixtures, { network });
  const { phone } = chat;
  await phone.page.context().grantPermissions(CALL_PERMISSIONS);
  await acceptSender(phone);
  await deliverDocument(chat, 1_600_000);
  await phone.openChat('Amara Sample');
  await Promise.all([waitForDownload(phone), phone.getButton(/^Download/).click()]);
  await phone.goBack();
  return chat;
}

export function waitForDownload({ page }) {
  return page.waitForResponse(/\/blobs\/.+\/confirm$/);
}
