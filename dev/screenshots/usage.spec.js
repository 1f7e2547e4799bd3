import { captureScreen } from './capture';
import { test } from '../../client/e2e/support/fixtures';
import {
  acceptSender,
  deliverDocument,
  receiveFirstMessage,
} from '../../client/e2e/support/settings';
import {
  openDataUsage,
  setBudget,
  setUpMeteredChat,
  submitBudget,
  waitForDownload,
} from '../../client/e2e/support/usage';
import { placeCall } from '../../client/src/calls/outgoing-calls';

const DAILY_KILOBYTES = [
  310, 260, 350, 330, 540, 820, 790, 240, 200, 330, 520, 840, 230, 390, 560, 480,
];

test('data usage', async ({ createPhone, server }) => {
  const chat = await receiveFirstMessage({ createPhone, server });
  const { phone } = chat;
  await acceptSender(phone);
  const today = new Date();
  for (const [index, kilobytes] of DAILY_KILOBYTES.entries()) {
    // In the previous month, because the app takes a file for expired on a later date.
    await phone.page.clock.setSystemTime(
      new Date(today.getFullYear(), today.getMonth() - 1, index + 1, 12),
    );
    await Promise.all([waitForDownload(phone), deliverDocument(chat, kilobytes * 1000)]);
  }
  await phone.getButton('Open menu').click();
  await captureScreen(phone, 'usage-drawer');
  await phone.getButton('Data usage').click();
  await captureScreen(phone, 'usage');
  await phone.getButton('Reset').click();
  await captureScreen(phone, 'usage-reset');
});

test('data budget', async ({ createPhone, server }) => {
  const chat = await setUpMeteredChat({ createPhone, server });
  const { phone, sender, userId } = chat;
  await setBudget(phone, '2');
  await captureScreen(phone, 'usage-budget-notice');
  await openDataUsage(phone);
  await submitBudget(phone, '1.5');
  await captureScreen(phone, 'usage-budget-sheet');
  await phone.getField('Budget in MB').fill('1');
  await phone.getButton('Save budget').click();
  await captureScreen(phone, 'usage-budget-exhausted');
  await phone.goBack();
  await deliverDocument(chat, 48_000);
  await phone.openChat('Amara Sample');
  await phone.getButton(/^Download/).click();
  await captureScreen(phone, 'usage-transfer-prompt');
  await phone.getButton('Not now').click();
  await phone.getButton('Video call').click();
  await captureScreen(phone, 'usage-call-prompt');
  placeCall(sender.context, userId, 'video');
  await phone.getButton('Decline').waitFor();
  await captureScreen(phone, 'usage-incoming-call');
});
