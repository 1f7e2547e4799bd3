import { captureScreen } from './capture';
import { expect, test } from '../../client/e2e/support/fixtures';

test('sign-up', async ({ installPhone }) => {
  const phone = await installPhone('Riley Sample');
  await phone.getField('Phone number').fill(phone.phoneE164.slice(2));
  await captureScreen(phone, 'onboarding-welcome');
  await phone.getButton('Country: United States').click();
  await captureScreen(phone, 'onboarding-country');
  await phone.goBack();
  await phone.signIn();
  await phone.getField('Your name').fill(phone.name);
  await captureScreen(phone, 'onboarding-profile');
  await phone.getButton('Continue').click();
  await expect(phone.getText('No chats yet')).toBeVisible();
  await captureScreen(phone, 'onboarding-no-chats');
});

test('wrong code', async ({ installPhone }) => {
  const phone = await installPhone('Riley Sample');
  const code = await phone.requestCode();
  await captureScreen(phone, 'onboarding-code');
  const wrongCodes = [...'012345'].map((digit) => `48120${digit}`).filter((text) => text !== code);
  for (const wrongCode of wrongCodes.slice(0, 4)) {
    await phone.getField('6-digit code').fill(wrongCode);
    await expect(phone.getText('That code isn’t right')).toBeVisible();
  }
  await captureScreen(phone, 'onboarding-wrong-code');
  await phone.getField('6-digit code').fill(wrongCodes[4]);
  await phone.getButton(/^Try again in/).waitFor();
  await captureScreen(phone, 'onboarding-code-wait');
});

test('second phone', async ({ createPhone, installPhone }) => {
  const oldPhone = await createPhone('Riley Sample');
  const newPhone = await installPhone('Riley Sample', { phoneE164: oldPhone.phoneE164 });
  await newPhone.signIn();
  await expect(oldPhone.getText('You were signed out')).toBeVisible();
  await captureScreen(newPhone, 'onboarding-new-phone');
  await captureScreen(oldPhone, 'onboarding-signed-out');
  await oldPhone.getField('Phone number').fill('202 555 0199');
  await oldPhone.getButton('Send code').click();
  await captureScreen(oldPhone, 'onboarding-other-number');
});
