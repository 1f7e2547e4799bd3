import path from 'node:path';

import { expect, test } from './support/fixtures';

const convertToArabicDigits = (code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

test('Welcome shows the number that it will text in the chosen country', async ({
  installPhone,
}) => {
  const phone = await installPhone('Riley');
  await phone.getButton('Country: United States').click();
  await phone.getField('Search country or code').fill('kenya');
  await phone.getRow('+254').click();
  await phone.getField('Phone number').fill('0712 123456');
  await expect(phone.getText('+254 712 123456')).toBeVisible();
});

test('an incomplete number is refused beside its field', async ({ installPhone }) => {
  const phone = await installPhone('Riley');
  await phone.getField('Phone number').fill('555 0142');
  await phone.getButton('Send code').click();
  await expect(phone.getText('doesn’t look like a phone number')).toBeVisible();
});

test('a code typed in Arabic digits signs in', async ({ installPhone }) => {
  const phone = await installPhone('Riley');
  await phone.getField('6-digit code').fill(convertToArabicDigits(await phone.requestCode()));
  await expect(phone.getText('Set up your profile')).toBeVisible();
});

test('five wrong codes show a wait time', async ({ installPhone }) => {
  const phone = await installPhone('Riley');
  const code = await phone.requestCode();
  const wrongCodes = [...'012345']
    .map((digit) => digit.repeat(6))
    .filter((other) => other !== code);
  for (const wrongCode of wrongCodes.slice(0, 4)) {
    await phone.getField('6-digit code').fill(wrongCode);
    await expect(phone.getText('That code isn’t right')).toBeVisible();
  }
  await phone.getField('6-digit code').fill(wrongCodes[4]);
  await expect(phone.getButton(/Try again in [45]:\d\d/)).toBeDisabled();
});

test('the code is kept for Retry when the server is unreachable', async ({ installPhone }) => {
  const phone = await installPhone('Riley');
  const code = await phone.requestCode();
  await phone.setOnline(false);
  await phone.getField('6-digit code').fill(code);
  await expect(phone.getText('Can’t reach Pipit')).toBeVisible();
  await phone.setOnline(true);
  await phone.getButton('Retry').click();
  await expect(phone.getText('Set up your profile')).toBeVisible();
});

test('a name over 40 characters is flagged and kept', async ({ installPhone }) => {
  const phone = await installPhone('Riley');
  await phone.signIn();
  await phone.getField('Your name').fill('é'.repeat(41));
  await phone.getButton('Continue').click();
  await expect(phone.getText('Use at most 40 characters')).toBeVisible();
  await expect(phone.getField('Your name')).toHaveValue('é'.repeat(41));
});

test('a profile photo reaches a contact', async ({ installPhone, createPhone }) => {
  const [amara, ben] = await Promise.all([
    installPhone('Amara Sample'),
    createPhone('Ben Example'),
  ]);
  await amara.signIn();
  const chooserPromise = amara.page.waitForEvent('filechooser');
  await amara.getButton('Add photo').click();
  await (await chooserPromise).setFiles(path.join(__dirname, '../assets/icon.png'));
  await expect(amara.getButton('Remove photo')).toBeVisible();
  await amara.getField('Your name').fill(amara.name);
  await amara.getButton('Continue').click();
  await expect(amara.getText('No chats yet')).toBeVisible();
  await ben.startChat(amara);
  await expect(ben.page.locator('img[src^="data:image/webp"]:visible').first()).toBeVisible();
});

test('signing in on a second phone is explained on both', async ({ installPhone, createPhone }) => {
  const oldPhone = await createPhone('Riley');
  const newPhone = await installPhone('Riley', { phoneE164: oldPhone.phoneE164 });
  await newPhone.signIn();
  await expect(newPhone.getText('your history stays on your old phone')).toBeVisible();
  await expect(oldPhone.getText('Your number signed in on another phone')).toBeVisible();
});

test('signing in with another number warns before it erases', async ({ createPhone, server }) => {
  const phone = await createPhone('Riley');
  await server.createClient('Riley', { phoneE164: phone.phoneE164 });
  await phone.getField('Phone number').fill('+1 202 555 0199');
  await phone.getButton('Send code').click();
  await expect(phone.getText('Erase this phone’s chats?')).toBeVisible();
});
