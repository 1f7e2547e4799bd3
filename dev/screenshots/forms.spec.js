import { captureScreen } from './capture';
import { createPhotoFile } from './sample-media';
import { test } from '../../client/e2e/support/fixtures';
import { openNewGroup } from '../../client/e2e/support/groups';
import { chooseFiles } from '../../client/e2e/support/media';
import { openChatWithBen } from '../../client/e2e/support/message-actions';
import { openSettings } from '../../client/e2e/support/settings';

test('refused sign-up input', async ({ installPhone }) => {
  const phone = await installPhone('Riley Sample');
  await phone.getField('Phone number').fill('202 555');
  await phone.getButton('Send code').click();
  await captureScreen(phone, 'form-invalid-number');
  await phone.setOnline(false);
  await phone.getField('Phone number').fill(phone.phoneE164);
  await phone.getButton('Send code').click();
  await phone.getButton('Retry').waitFor();
  await captureScreen(phone, 'form-welcome-offline');
  await phone.setOnline(true);
  await phone.page.reload();

  await phone.signIn();
  await phone.getField('Your name').waitFor();
  await phone.getButton('Continue').click();
  await captureScreen(phone, 'form-missing-name');
});

test('unsaved profile changes', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  await openSettings(phone, 'Riley Sample');
  const photo = await createPhotoFile(phone, 'portrait', { width: 640, height: 640 });
  await chooseFiles(phone, 'Add photo', photo);
  await phone.getButton('Remove photo').waitFor();
  await phone.getField('Your name').fill('Riley Maximiliana Featherstone-Okonkwo Sample');
  await captureScreen(phone, 'form-profile-photo');
  await phone.goBack();
  await captureScreen(phone, 'form-discard');
});

test('a group without contacts', async ({ createPhone, server }) => {
  const [phone, ben] = await Promise.all([
    createPhone('Riley Sample', { overrides: { deniedPermissions: ['contacts'] } }),
    server.createClient('Ben Example'),
  ]);
  await openNewGroup(phone);
  await captureScreen(phone, 'form-group-contacts-denied');
  await phone.getField('Search name or number').fill('202 555 0188');
  await phone.getButton(/^Add /).click();
  await phone.getText('isn’t on Pipit yet').waitFor();
  await captureScreen(phone, 'form-group-unknown-number');
  await phone.getField('Search name or number').fill(ben.phoneE164);
  await phone.getButton(/^Add /).click();
  await phone.getButton('Create group').click();
  await captureScreen(phone, 'form-group-missing-name');
});

test('text that cannot be sent', async ({ createPhone, server }) => {
  const { phone } = await openChatWithBen({ createPhone, server });
  await captureScreen(phone, 'chats-conversation-empty');
  await phone.setOnline(false);
  await phone.sendText('Here are the minutes');
  await phone.getField('Message').fill('The committee agreed to meet again in spring. '.repeat(90));
  await captureScreen(phone, 'form-long-message');
  await phone.goBack();
  await openSettings(phone, 'Delete account');
  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete for good').click();
  await phone.getText('Can’t reach Pipit').waitFor();
  await captureScreen(phone, 'form-delete-account-offline');
});
