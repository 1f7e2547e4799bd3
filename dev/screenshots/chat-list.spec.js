import { captureScreen } from './capture';
import { createPhotoFile } from './sample-media';
import { openChatMenu, runChatAction, sendTextsToPhone } from '../../client/e2e/support/chat-list';
import { expect, test } from '../../client/e2e/support/fixtures';
import { inviteToGroup } from '../../client/e2e/support/groups';
import { attachFiles, sendDocumentFile, sendPreview } from '../../client/e2e/support/media';
import { sendDocument } from '../testing/attachments';
import { sendVoiceNote } from '../testing/voice-notes';

test('chat list, search and info screens', async ({ createPhone, server }) => {
  const names = ['Amara Sample', 'Ben Example', 'Chloe Demo', 'Esi Mock'];
  const [phone, amara, ben, chloe, esi] = await Promise.all([
    createPhone('Riley Sample'),
    ...names.map((name) => server.createClient(name)),
  ]);
  const familyId = await inviteToGroup(amara, phone, { title: 'Sample Family', isAdmin: true });
  await amara.sendText(familyId, 'Lunch is at one, and then we can all sample the cake');
  const hikersId = await inviteToGroup(esi, phone, { title: 'Weekend Hikers' });
  await sendDocument(esi, hikersId, { fileName: 'Trail.pdf', bytes: new Uint8Array(124_000) });
  const userId = await sendTextsToPhone(chloe, phone, ['The paint samples came']);
  await sendVoiceNote(ben, userId);

  await phone.openChat('Chloe Demo');
  await attachFiles(phone, 'Gallery', await createPhotoFile(phone, 'lighthouse'));
  await sendPreview(phone);
  await sendDocumentFile(phone, 'April rota.pdf', Buffer.alloc(48_000));
  await phone.getField('Message').fill('How about Friday instead?');
  await phone.getButton('Info about Chloe Demo').click();
  await captureScreen(phone, 'chat-info-contact');
  await phone.getRow('Shared media').click();
  await captureScreen(phone, 'chat-info-pictures');
  await phone.page.getByRole('radio', { name: 'Documents' }).click();
  await captureScreen(phone, 'chat-info-documents');
  await phone.page.goto('/');

  await runChatAction(phone, 'Sample Family', 'Pin');
  await openChatMenu(phone, 'Weekend Hikers');
  await captureScreen(phone, 'chat-list-menu');
  await phone.getButton('Mute').click();
  await captureScreen(phone, 'chat-list-mute');
  await phone.getButton('For a week').click();
  await captureScreen(phone, 'chat-list-rows');
  await phone.getField('Search chats').fill('sample');
  await expect(phone.getRow('paint')).toBeVisible();
  await captureScreen(phone, 'chat-list-search');
  await phone.getField('Search chats').fill('ferry');
  await phone.getText('Nothing found').waitFor();
  await captureScreen(phone, 'chat-list-no-results');
  await phone.getButton('Clear search').click();

  await phone.openChat('Weekend Hikers');
  await phone.getButton('Group info').click();
  await captureScreen(phone, 'chat-info-group');
  await phone.getRow('Shared media').click();
  await captureScreen(phone, 'chat-info-no-media');
  await phone.goBack();
  await phone.getButton('Delete chat').click();
  await captureScreen(phone, 'chat-info-delete');
});
