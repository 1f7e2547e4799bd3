import { LANDLINE, prepareCall } from './support/dial-out';
import { expect, test } from './support/fixtures';
import { deliverDocument, getSwitch, openSettings, recordDownloads } from './support/settings';
import {
  openDataUsage,
  setBudget,
  setUpMeteredChat,
  submitBudget,
  waitForDownload,
} from './support/usage';

test('Data usage counts a download as media until Reset', async ({ createPhone, server }) => {
  const { phone } = await setUpMeteredChat({ createPhone, server });
  await openSettings(phone);
  await phone.getButton(/^Data usage [\d.]+ MB/).click();
  const mediaRow = phone.page.getByRole('group', { name: /^Media/ });
  await expect(mediaRow).toHaveAccessibleName(/\d KB sent, 1\.7 MB received/);
  await phone.getButton('Reset').click();
  await phone.getButton('Reset counters').click();
  await expect(mediaRow).toHaveAccessibleName('Media: 0 KB sent, 0 KB received');
});

test('the drawer switches Data saver and opens Data usage', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  await phone.getButton('Open menu').click();
  await getSwitch(phone, 'Data saver').click();
  await phone.getButton('Data usage').click();
  await expect(phone.getText('Monthly budget')).toBeVisible();
  await expect(getSwitch(phone, 'Data saver')).not.toBeChecked();
});

test('a budget gives notice at 80% and stops auto-download at 100%', async ({
  createPhone,
  server,
}) => {
  const chat = await setUpMeteredChat({ createPhone, server });
  const { phone, sender, userId } = chat;
  const downloads = recordDownloads(phone, /^\/blobs\//);

  await openDataUsage(phone);
  await submitBudget(phone, '1.5');
  await expect(phone.getText('Enter a whole number of MB')).toBeVisible();
  await phone.getField('Budget in MB').fill('2');
  await phone.getButton('Save budget').click();
  await phone.goBack();
  const warning = phone.getText(/You’ve used \d\d% of your data budget/);
  await expect(warning).toBeVisible();
  await phone.getButton('Got it').click();
  await expect(warning).toBeHidden();

  await setBudget(phone, '1');
  await expect(phone.getText('Your data budget is used up')).toBeVisible();
  await deliverDocument(chat, 1000);
  await phone.openChat('Amara Sample');
  await phone.getButton(/^Download/).click();
  await expect(phone.getText('Use mobile data for this item anyway?')).toBeVisible();
  await phone.sendText('Text still works');
  await expect.poll(() => sender.listTexts(userId)).toContain('Text still works');
  expect(downloads.size).toBe(0);
  await Promise.all([waitForDownload(phone), phone.getButton('Use data').click()]);
  expect(downloads.size).toBe(1);
});

test('calls and dial-out ask first at 100% of the budget', async ({ createPhone, server }) => {
  const { phone, sender } = await setUpMeteredChat({ createPhone, server });
  await setBudget(phone, '1');
  const question = phone.getText('This call would use mobile data beyond your budget.');

  await phone.openChat('Amara Sample');
  await phone.getButton('Voice call').click();
  await expect(question).toBeVisible();
  await phone.getButton('Cancel').click();
  await phone.goBack();

  await prepareCall(phone, '$5.00', LANDLINE);
  await phone.getButton('Call').click();
  await expect(question).toBeVisible();
  await phone.getButton('Use data').click();
  await expect(phone.page.getByRole('timer')).toBeVisible();
  expect(sender.context.calls.current).toBeNull();
});
