import { expect, test } from './support/fixtures';
import { openSettings, receiveFirstMessage, setCameraImage } from './support/settings';

async function openSafetyNumber(phone, name) {
  await openSettings(phone, 'Safety numbers');
  await phone.getRow(name).click();
}

const getDigits = (phone) => phone.page.getByTestId('safety-number');
const captureQrCode = (phone) => phone.page.getByRole('img', { name: 'QR code' }).screenshot();

test('both phones show the same 60 digits, and a scan verifies them', async ({ createPhone }) => {
  const amara = await createPhone('Amara');
  const addressBook = [{ displayName: 'Amara', phoneE164: amara.phoneE164 }];
  const riley = await createPhone('Riley', { overrides: { addressBook } });
  await amara.startChat(riley);
  await amara.sendText('Hello');
  await amara.goBack();
  await openSafetyNumber(amara, 'Riley');
  await openSafetyNumber(riley, 'Amara');
  await expect(getDigits(amara)).toHaveText(/^\d{60}$/);
  await expect(getDigits(riley)).toHaveText(await getDigits(amara).textContent());

  await setCameraImage(riley, await captureQrCode(amara));
  await riley.getButton('Scan Amara’s code').click();
  await expect(riley.getButton('Clear verification')).toBeVisible();
  await riley.goBack();
  await riley.goBack();
  await expect(riley.getRow('Safety numbers')).toContainText('1 verified');
  await riley.goBack();
  await riley.getButton('New chat').click();
  await expect(riley.getRow('Amara')).toContainText('Verified');
});

test('a key change clears the verification, and the old code no longer matches', async ({
  createPhone,
  server,
}) => {
  const { phone, sender, userId } = await receiveFirstMessage({ createPhone, server });
  await openSafetyNumber(phone, 'Amara Sample');
  await phone.getButton('Mark as verified').click();
  await expect(phone.getButton('Clear verification')).toBeVisible();
  const oldDigits = await getDigits(phone).textContent();
  await setCameraImage(phone, await captureQrCode(phone));

  const newPhone = await server.createClient('Amara Sample', { phoneE164: sender.phoneE164 });
  await newPhone.sendText(userId, 'New phone');
  await expect(phone.getText('Not verified')).toBeVisible();
  await expect(getDigits(phone)).not.toHaveText(oldDigits);
  await phone.getButton('Scan Amara’s code').click();
  await expect(phone.getText('The codes don’t match')).toBeVisible();
});
