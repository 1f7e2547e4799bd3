import { captureScreen } from './capture';
import { CALL_PERMISSIONS, getSwitch, waitForActiveCall } from '../../client/e2e/support/calls';
import {
  EXPENSIVE_LANDLINE,
  LANDLINE,
  openDialOut,
  prepareCall,
  setBillingOutcome,
  typeNumber,
} from '../../client/e2e/support/dial-out';
import { expect, test } from '../../client/e2e/support/fixtures';

test('Dial-out and Top up', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  await openDialOut(phone);
  await captureScreen(phone, 'dial-out-empty');
  await phone.getButton('Choose a contact').click();
  await captureScreen(phone, 'dial-out-contacts');
  await phone.getButton('Back').last().click();
  await typeNumber(phone, '911');
  await captureScreen(phone, 'dial-out-emergency');
  await typeNumber(phone, LANDLINE);
  await captureScreen(phone, 'dial-out-low-balance');
  await phone.getButton('Top up').click();
  for (const outcome of ['cancelled', 'failed', 'pending']) {
    await setBillingOutcome(phone, outcome);
    await phone.getButton('Pay $5.00').click();
    await captureScreen(phone, `top-up-${outcome}`);
  }
  await setBillingOutcome(phone, 'purchased');
  await expect(phone.getText('$5.00 added')).toBeVisible();
  await captureScreen(phone, 'top-up-receipt');
  await phone.goBack();
  await captureScreen(phone, 'dial-out-ready');
});

test('a call that runs out of credit', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample', { permissions: CALL_PERMISSIONS });
  await prepareCall(phone, '$2.00', EXPENSIVE_LANDLINE);
  await phone.getButton('Call').click();
  await waitForActiveCall(phone);
  await getSwitch(phone, 'Keypad').click();
  for (const tone of '21#') await phone.getButton(tone).click();
  await captureScreen(phone, 'dial-out-tones');
  await getSwitch(phone, 'Keypad').click();
  await expect(phone.getText('almost up')).toBeVisible({ timeout: 60_000 });
  await captureScreen(phone, 'dial-out-warning');
  await expect(phone.getText('This call cost')).toBeVisible();
  await captureScreen(phone, 'dial-out-ended');
  await phone.getButton('Close').click();
  await phone.getButton('Top up').click();
  await phone.getRow('Top-up').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'top-up-history');
  await phone.getRow('Top-up').click();
  await captureScreen(phone, 'top-up-receipt-sheet');
  await phone.page.goto('/calls');
  await phone.getRow('$2.00').waitFor();
  await captureScreen(phone, 'calls-log-dial-out');
});

test('denied contacts and an unreachable store', async ({ createPhone }) => {
  const overrides = { deniedPermissions: ['contacts'], billingOutcome: 'unreachable' };
  const phone = await createPhone('Riley Sample', { overrides });
  await openDialOut(phone);
  await phone.getButton('Choose a contact').click();
  await phone.getButton('Open settings').waitFor();
  await captureScreen(phone, 'dial-out-contacts-denied');
  await phone.getButton('Back').last().click();
  await phone.getButton('Top up').click();
  await phone.getText('Can’t reach the store').waitFor();
  await captureScreen(phone, 'top-up-store-unreachable');
});
