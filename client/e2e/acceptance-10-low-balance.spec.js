import { buyCredit, LANDLINE, openDialOut, typeNumber } from './support/dial-out';
import { expect, test } from './support/fixtures';

test('a balance below one minute blocks dialling with a Top up prompt', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  await openDialOut(phone);
  await typeNumber(phone, LANDLINE);

  await expect(phone.getText('United Kingdom, landline')).toBeVisible();
  await expect(phone.getText('You have $0.00. One minute costs $0.02.')).toBeVisible();
  await expect(phone.getButton('Call')).toBeDisabled();

  await buyCredit(phone, '$2.00');
  await expect(phone.getText('100 min left')).toBeVisible();
  await expect(phone.getButton('Call')).toBeEnabled();
});
