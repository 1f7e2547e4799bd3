import { captureScreen } from './capture';
import { createPhotoFile } from './sample-media';
import { CALL_PERMISSIONS } from '../../client/e2e/support/calls';
import { sendTextsToPhone } from '../../client/e2e/support/chat-list';
import { expect, test } from '../../client/e2e/support/fixtures';
import { inviteToGroup } from '../../client/e2e/support/groups';
import { attachFiles, sendPreview } from '../../client/e2e/support/media';
import { placeCall } from '../../client/src/calls/outgoing-calls';

// The longest that the app accepts: 40 characters for a person, 50 for a group.
const OWN_NAME = 'Maximiliana Featherstone-Okonkwo Example';
const CONTACT_NAME = 'Oluwadamilola Wolfeschlegel-Abara Sample';
const GROUP_TITLE = 'Upper Valley Smallholders and Beekeepers Committee';

test('long names', async ({ createPhone, server }) => {
  const contact = await server.createClient(CONTACT_NAME);
  const phone = await createPhone(OWN_NAME, { permissions: CALL_PERMISSIONS });
  const userId = await sendTextsToPhone(contact, phone, ['Is the meeting still on?']);
  await phone.openChat('Is the meeting');
  await captureScreen(phone, 'long-names-stranger');
  await phone.getButton('Accept').click();
  await attachFiles(phone, 'Gallery', await createPhotoFile(phone, 'lake'));
  await sendPreview(phone);
  await phone.getButton(`Info about ${CONTACT_NAME}`).click();
  await captureScreen(phone, 'long-names-contact-info');
  await phone.getRow('Safety number').click();
  await captureScreen(phone, 'long-names-safety-number');
  await phone.page.goto('/');

  const groupId = await inviteToGroup(contact, phone, { title: GROUP_TITLE, isAdmin: true });
  await contact.sendText(groupId, 'Welcome, everyone');
  await phone.openChat(GROUP_TITLE);
  await expect(phone.getMessages('Welcome, everyone')).toBeVisible();
  await captureScreen(phone, 'long-names-group');
  await phone.getButton('Group info').click();
  await captureScreen(phone, 'long-names-group-info');
  await phone.goBack();
  await phone.goBack();

  placeCall(contact.context, userId, 'voice');
  await phone.getButton('Decline').waitFor();
  await captureScreen(phone, 'long-names-call');
  await phone.getButton('Decline').click();
  await phone.getButton('Open menu').waitFor();
  await captureScreen(phone, 'long-names-chats');
  await phone.getButton('Open menu').click();
  await captureScreen(phone, 'long-names-drawer');
  await phone.getButton('Settings').click();
  await captureScreen(phone, 'long-names-settings');
});
