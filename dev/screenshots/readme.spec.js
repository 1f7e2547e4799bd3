// The Chats screen and the conversation in docs/images/screens.png.
import { captureScreen } from './capture';
import { createPhotoFile } from './sample-media';
import { runChatAction, sendTextsToPhone } from '../../client/e2e/support/chat-list';
import { expect, test } from '../../client/e2e/support/fixtures';
import { inviteToGroup } from '../../client/e2e/support/groups';
import { attachFiles, sendPreview } from '../../client/e2e/support/media';
import { reactToMessage } from '../../client/e2e/support/message-actions';
import { sendDocument } from '../testing/attachments';
import { sendVoiceNote } from '../testing/voice-notes';

const NAMES = [
  'Amara Sample',
  'Ben Example',
  'Chloe Demo',
  'Diego Test',
  'Esi Mock',
  'Farid Sample',
];

test('a phone in daily use', async ({ createPhone, server }) => {
  const contacts = await Promise.all(NAMES.map((name) => server.createClient(name)));
  const [amara, ben, chloe, diego, esi, farid] = contacts;
  const addressBook = contacts.map(({ phoneE164 }, index) => ({
    displayName: NAMES[index],
    phoneE164,
  }));
  const phone = await createPhone('Riley Sample', { overrides: { addressBook } });

  const userId = await sendTextsToPhone(farid, phone, ['The ferry leaves at six']);
  await phone.openChat('Farid Sample');
  await phone.sendText('Thanks, I’ll be there');
  await phone.goBack();
  await sendTextsToPhone(esi, phone, ['It arrived this morning']);
  await phone.openChat('Esi Mock');
  await phone.goBack();
  await sendDocument(diego, userId, { fileName: 'April rota.pdf', bytes: new Uint8Array(124_000) });
  await sendTextsToPhone(chloe, phone, ['Thursday is full', 'How about Friday instead?']);
  const hikersId = await inviteToGroup(esi, phone, { title: 'Weekend Hikers' });
  await esi.sendText(hikersId, 'I can take four in my car');
  await sendVoiceNote(ben, userId);
  const familyId = await inviteToGroup(farid, phone, { title: 'Sample Family' });
  await farid.sendText(familyId, 'Lunch is at one');
  for (const text of ['April rota', 'in my car', 'Voice message', 'Lunch is at one']) {
    await phone.getRow(text).waitFor();
  }
  await runChatAction(phone, 'Sample Family', 'Pin');

  await phone.startChat(amara);
  await phone.sendText('We’re back at the cabin');
  await amara.sendText(userId, 'Morning! How was the lake?');
  await phone.getMessages('How was the lake?').waitFor();
  amara.openConversation(userId);
  await attachFiles(phone, 'Gallery', await createPhotoFile(phone, 'lake'));
  await phone.getField('Add a caption').fill('Worth the climb');
  await sendPreview(phone);
  await sendVoiceNote(amara, userId);
  await expect(phone.getButton('Play voice message')).toBeEnabled();
  await phone.sendText('One bar out here, and it all got through');
  await amara.sendText(userId, 'See you at the station at noon. I’m bringing cake');
  await reactToMessage(phone, 'bringing cake', '❤️');
  await phone.sendText('Best news all week');
  await expect(phone.getStatus('Best news', /Delivered|Read/)).toBeVisible();
  await captureScreen(phone, 'readme-conversation');
  await phone.goBack();
  await captureScreen(phone, 'readme-chats');
});
