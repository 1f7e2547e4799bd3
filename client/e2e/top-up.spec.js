import { openDialOut, setBillingOutcome } from './support/dial-out';
import { expect, test } from './support/fixtures';

async function openTopUp(createPhone) {
  const phone = await createPhone('Riley Sample');
  await openDialOut(phone);
  await phone.getButton('Top up').click();
  await expect(phone.getButton('Pay $5.00')).toBeVisible();
  return phone;
}

test('a cancelled or failed payment adds nothing', async ({ createPhone }) => {
  const phone = await openTopUp(createPhone);
  for (const outcome of ['cancelled', 'failed']) {
    await setBillingOutcome(phone, outcome);
    await phone.getButton('Pay $5.00').click();
    await expect(phone.getText(`Payment ${outcome}`)).toBeVisible();
  }
  await expect(phone.getText('$0.00')).toBeVisible();
});

test('a pending payment is credited when the store confirms it', async ({ createPhone }) => {
  const phone = await openTopUp(createPhone);
  await setBillingOutcome(phone, 'pending');
  await phone.getButton('Pay $5.00').click();
  await expect(phone.getText('Payment pending')).toBeVisible();

  await setBillingOutcome(phone, 'purchased');
  await expect(phone.getText('$5.00 added')).toBeVisible();
  await expect(phone.getText('Payment pending')).toBeHidden();
});

test('a payment made while the server is unreachable is credited after a restart', async ({
  createPhone,
}) => {
  const phone = await openTopUp(createPhone);
  await phone.page.route('**/credit/topup', (route) => route.abort());
  await phone.getButton('Pay $5.00').click();
  await expect(phone.getText('Your credit is on its way')).toBeVisible();

  await phone.page.unrouteAll();
  await phone.page.reload();
  await expect(phone.getText('$5.00 added')).toBeVisible();
});
