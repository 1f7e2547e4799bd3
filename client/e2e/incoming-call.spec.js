import { createCallers, endCall } from './support/calls';
import { expect, test } from './support/fixtures';
import { openSettings } from './support/settings';

test('an incoming call closes an open sheet', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await openSettings(ben, 'Appearance');
  await expect(ben.page.getByRole('dialog')).toBeVisible();
  await amara.getButton('Voice call').click();
  await expect(ben.getButton('Accept')).toBeVisible();
  await expect(ben.page.getByRole('dialog')).toBeHidden();
});

test('the drawer counts a missed call until Calls is opened', async ({ createPhone }) => {
  const [amara, ben] = await createCallers(createPhone);
  await amara.getButton('Voice call').click();
  await expect(ben.getButton('Accept')).toBeVisible();
  await endCall(amara);
  await ben.getButton('Open menu').click();
  await ben.getButton('Calls 1 missed').click();
  await expect(ben.getRow('Missed voice call')).toBeVisible();
  await ben.goBack();
  await ben.getButton('Open menu').click();
  await expect(ben.getButton('Calls')).toBeVisible();
});
