import { CALL_PERMISSIONS, getSwitch, waitForActiveCall } from './support/calls';
import { BUSY_LANDLINE, LANDLINE, openDialOut, prepareCall, typeNumber } from './support/dial-out';
import { expect, test } from './support/fixtures';

test('a pasted number that cannot be called is explained', async ({ createPhone }) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const phone = await createPhone('Riley Sample', { permissions });
  await openDialOut(phone);
  for (const [text, expected] of [
    ['112', 'Pipit can’t call emergency numbers'],
    ['1-900-234-5678', 'premium-rate'],
    ['Tel: +1 (876) 523-0123', 'calls to this country or area'],
  ]) {
    await phone.page.evaluate((value) => navigator.clipboard.writeText(value), text);
    await phone.getButton('Paste number').click();
    await expect(phone.getText(expected)).toBeVisible();
    await expect(phone.getButton('Call')).toBeDisabled();
  }
});

test('an incomplete number is explained when it is called', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  await openDialOut(phone);
  await typeNumber(phone, '+4420');
  await phone.getButton('Call').click();
  await expect(phone.getText('That doesn’t look like a phone number')).toBeVisible();
});

test('a picked contact fills in the international number', async ({ createPhone }) => {
  const addressBook = [{ displayName: 'Corner Bakery', phoneE164: '(202) 555-0142' }];
  const phone = await createPhone('Riley Sample', { overrides: { addressBook } });
  await openDialOut(phone);
  await phone.getButton('Choose a contact').click();
  await phone.getRow('Corner Bakery').click();
  await expect(phone.getText('+1 202 555 0142')).toBeVisible();
  await expect(phone.getText('$0.01 a minute')).toBeVisible();
});

test('a busy call is free, and can be made again', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample', { permissions: CALL_PERMISSIONS });
  await prepareCall(phone, '$5.00', BUSY_LANDLINE);
  await phone.getButton('Call').click();
  await expect(phone.getText('The line is busy')).toBeVisible();
  await expect(phone.getText('You weren’t charged')).toBeVisible();
  await phone.getButton('Call again').click();
  await expect(phone.getText('250 min left')).toBeVisible();
  await expect(phone.getButton('Call')).toBeEnabled();
});

test('a failed dial request is shown on the Dial-out screen', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample', { permissions: CALL_PERMISSIONS });
  await prepareCall(phone, '$5.00', LANDLINE);
  await phone.page.route('**/pstn/dial', (route) => route.abort());
  await phone.getButton('Call').click();
  await expect(phone.getText('Can’t reach Pipit')).toBeVisible();
  await expect(phone.getButton('Call')).toBeEnabled();
});

test('tones reach the carrier in order', async ({ createPhone, server }) => {
  const phone = await createPhone('Riley Sample', { permissions: CALL_PERMISSIONS });
  await prepareCall(phone, '$5.00', LANDLINE);
  await phone.getButton('Call').click();
  await getSwitch(phone, 'Keypad').click();
  for (const tone of '41*#') await phone.getButton(tone).click();
  await expect.poll(() => server.output).toContain('tones: 41*#');
});

test('an app that restarts during a call hangs up and logs the cost', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample', { permissions: CALL_PERMISSIONS });
  await prepareCall(phone, '$5.00', LANDLINE);
  await phone.getButton('Call').click();
  await waitForActiveCall(phone);
  await expect(phone.page.getByRole('timer')).not.toHaveText('0:00');
  await phone.page.goto('/calls');
  await expect(phone.getText(/Dial-out · 0:\d\d · \$0\.02/)).toBeVisible();
});
