import { captureScreen } from './capture';
import { createPhotoFile, rejectMediaRequests } from './sample-media';
import { expect, test } from '../../client/e2e/support/fixtures';
import {
  acceptSender,
  blockSender,
  deliverDocument,
  openSettings,
  receiveFirstMessage,
  setCameraImage,
} from '../../client/e2e/support/settings';

async function captureSubscreen(phone, rowLabel, name) {
  await phone.getRow(rowLabel).click();
  await captureScreen(phone, name);
  await phone.goBack();
}

test('settings', async ({ createPhone, server }) => {
  const chat = await receiveFirstMessage({ createPhone, server });
  const { phone } = chat;
  await acceptSender(phone);
  await openSettings(phone);
  await captureSubscreen(phone, 'Storage', 'settings-storage-empty');
  await deliverDocument(chat, 840_000);
  await expect(phone.getRow('Storage')).toContainText('840 KB');
  await captureScreen(phone, 'settings');
  await captureSubscreen(phone, 'Riley Sample', 'settings-profile');
  await captureSubscreen(phone, 'Auto-download', 'settings-auto-download');
  await phone.getRow('Storage').click();
  await captureScreen(phone, 'settings-storage');
  await phone.getButton('Clear all media').click();
  await captureScreen(phone, 'settings-clear-media');
  await phone.getButton('Cancel').click();
  await phone.goBack();
  await captureSubscreen(phone, 'Blocked', 'settings-blocked-empty');
  await captureSubscreen(phone, 'Delete account', 'settings-delete-account');
  await phone.getRow('Appearance').click();
  await captureScreen(phone, 'settings-appearance');
  await phone.getButton('Done').click();
  await phone.getRow('Sign out').click();
  await captureScreen(phone, 'settings-sign-out');
});

test('safety number', async ({ createPhone, server }) => {
  const { phone, sender, userId } = await receiveFirstMessage({ createPhone, server });
  const closeScanner = () => phone.page.getByRole('dialog').getByLabel('Back').click();
  await openSettings(phone, 'Safety numbers');
  await captureScreen(phone, 'privacy-safety-numbers');
  await phone.getRow('Amara Sample').click();
  await captureScreen(phone, 'privacy-safety-number');
  await rejectMediaRequests(phone, 'video');
  await phone.getButton('Scan Amara’s code').click();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await captureScreen(phone, 'privacy-scanner-denied');
  await closeScanner();
  await setCameraImage(
    phone,
    (await createPhotoFile(phone, 'portrait', { width: 640, height: 640 })).buffer,
  );
  await phone.getButton('Scan Amara’s code').click();
  await captureScreen(phone, 'privacy-scanner');
  await closeScanner();
  await phone.getButton('Mark as verified').click();
  await captureScreen(phone, 'privacy-verified');

  await setCameraImage(phone, await phone.page.getByLabel('QR code').screenshot());
  const newPhone = await server.createClient('Amara Sample', { phoneE164: sender.phoneE164 });
  await newPhone.sendText(userId, 'New phone');
  await expect(phone.getText('Not verified')).toBeVisible();
  await phone.getButton('Scan Amara’s code').click();
  await expect(phone.getText('The codes don’t match')).toBeVisible();
  await captureScreen(phone, 'privacy-mismatch');
});

test('blocking', async ({ createPhone, server }) => {
  const { phone } = await receiveFirstMessage({ createPhone, server });
  await phone.openChat('Amara Sample');
  await captureScreen(phone, 'privacy-stranger');
  await phone.getButton('Block').click();
  await captureScreen(phone, 'privacy-block');
  await phone.getButton('Cancel').click();
  await blockSender(phone);
  await captureScreen(phone, 'privacy-blocked-chat');
  await phone.getButton('Info about Amara Sample').click();
  await captureScreen(phone, 'privacy-blocked-contact');
  await phone.goBack();
  await phone.goBack();
  await openSettings(phone, 'Blocked');
  await captureScreen(phone, 'privacy-blocked-list');
});
