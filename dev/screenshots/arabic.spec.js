// The right-to-left layout of the screens that languages.spec.js does not reach.
import { captureScreen } from './capture';
import { createPhotoFile, setCameraArtwork } from './sample-media';
import { LANDLINE } from '../../client/e2e/support/dial-out';
import { expect, test } from '../../client/e2e/support/fixtures';
import { getCandidate, waitForGroupId } from '../../client/e2e/support/groups';
import { switchToArabic } from '../../client/e2e/support/languages';
import { chooseFiles } from '../../client/e2e/support/media';
import ar from '../../client/src/lang/ar.json';
import { sendReaction } from '../../client/src/messaging/actions/reactions';
import { sendDocument } from '../testing/attachments';
import { getLatestMessage, sendReply } from '../testing/message-actions';
import { sendVoiceNote } from '../testing/voice-notes';
import { waitUntil } from '../testing/wait-until';

const OWN_NAME = 'ليلى حسن';
const NAMES = ['عمر خالد', 'سلمى يوسف', 'كريم منصور', 'Ben Example'];

async function createArabicPhone({ createPhone, server }, contactCount) {
  const names = NAMES.slice(0, contactCount);
  const contacts = await Promise.all(names.map((name) => server.createClient(name)));
  const addressBook = contacts.map(({ phoneE164 }, index) => ({
    displayName: names[index],
    phoneE164,
  }));
  const phone = await createPhone(OWN_NAME, {
    permissions: ['camera', 'microphone'],
    overrides: { addressBook },
  });
  // The region selects Arabic-Indic digits.
  await phone.page.addInitScript(() => {
    Object.defineProperty(navigator, 'languages', { value: ['en-US', 'ar-EG'] });
  });
  await switchToArabic(phone);
  return { phone, contacts };
}

/** Returns a pattern that matches the translation `text` with any values for its placeholders. */
function createTextPattern(text) {
  return new RegExp(`^${text.replace(/{{\w+}}/g, '.+')}$`);
}

test('groups in Arabic', async ({ createPhone, server }) => {
  const { phone, contacts } = await createArabicPhone({ createPhone, server }, NAMES.length);
  const [omar, salma, karim, ben] = contacts;
  await phone.getButton(ar.chats.startChat).click();
  await phone.getRow(NAMES[0]).waitFor();
  await captureScreen(phone, 'arabic-new-chat');
  await phone.getButton(ar.groups.newGroup).click();
  for (const name of NAMES) await getCandidate(phone, name).click();
  await phone.getField(ar.groups.name).fill('رحلة الجمعة');
  await captureScreen(phone, 'arabic-group-new');
  await phone.getButton(ar.groups.create).click();

  const [groupId] = await Promise.all(contacts.map(waitForGroupId));
  await omar.sendText(groupId, 'الجو صافٍ يوم الجمعة. هل نذهب إلى المنارة؟');
  await phone.getMessages('المنارة').waitFor();
  const proposal = await waitUntil(() => getLatestMessage(salma, groupId));
  await sendReply(salma, proposal, 'فكرة رائعة!');
  await sendReaction(salma.context, proposal.id, '👍');
  await ben.sendText(groupId, 'I can take four in my car');
  await phone.getMessages('four in my car').waitFor();
  karim.setOnline(false);
  omar.openConversation(groupId);
  await phone.getField(ar.conversation.message).fill('أنا معكم. متى ننطلق؟');
  await phone.getButton(ar.conversation.send).click();
  await phone.getButton(ar.groups.seeWho).waitFor();
  await captureScreen(phone, 'arabic-group-conversation');
  await phone.getButton(ar.groups.seeWho).click();
  await captureScreen(phone, 'arabic-group-message-details');
  await phone.getButton(ar.common.back).click();
  await phone.getButton(ar.groups.info.title).click();
  await captureScreen(phone, 'arabic-group-info');
  await phone.page.getByTestId('member').getByRole('button').first().click();
  await captureScreen(phone, 'arabic-group-member-menu');
});

test('photos in Arabic', async ({ createPhone, server }) => {
  const { phone, contacts } = await createArabicPhone({ createPhone, server }, 1);
  const [omar] = contacts;
  await phone.getButton(ar.chats.startChat).click();
  await phone.openChat(NAMES[0]);
  await setCameraArtwork(phone, 'lighthouse');
  await phone.getButton(ar.media.attach).click();
  await captureScreen(phone, 'arabic-media-sheet');
  await phone.getButton(ar.media.sheet.camera).click();
  await expect(phone.getButton(ar.media.camera.shutter.picture)).toBeEnabled();
  await captureScreen(phone, 'arabic-media-camera');

  const photos = [await createPhotoFile(phone, 'lake'), await createPhotoFile(phone, 'lighthouse')];
  await chooseFiles(phone, ar.media.sheet.gallery, photos);
  await phone.getField(ar.media.preview.caption).fill('شروق الشمس عند البحيرة');
  await expect(phone.getButton(ar.conversation.send)).toBeEnabled();
  await captureScreen(phone, 'arabic-media-preview');
  await phone.getButton(ar.conversation.send).click();
  await expect(phone.getButton(ar.media.open.image)).toHaveCount(2);

  const userId = await omar.context.directory.findUserId(phone.phoneE164);
  const file = { fileName: 'دليل المخيم.pdf', bytes: new Uint8Array(1_400_000) };
  await sendDocument(omar, userId, file);
  await phone.getMessages('PDF').waitFor();
  await captureScreen(phone, 'arabic-media-bubbles');
  await phone.getMessages('شروق').getByRole('button', { name: ar.media.open.image }).click();
  await captureScreen(phone, 'arabic-media-viewer');
});

test('locations, stickers and voice notes in Arabic', async ({ createPhone, server }) => {
  const { phone, contacts } = await createArabicPhone({ createPhone, server }, 1);
  const [omar] = contacts;
  await phone.getButton(ar.chats.startChat).click();
  await phone.openChat(NAMES[0]);
  await phone.getButton(ar.media.attach).click();
  await phone.getButton(ar.media.sheet.location).click();
  await captureScreen(phone, 'arabic-location-picker');
  await phone.getButton(ar.location.send).click();
  await phone.getButton(ar.stickers.open).click();
  await phone.getRow(ar.stickers.names.party).click();
  await captureScreen(phone, 'arabic-stickers');
  await phone.getButton(ar.stickers.showKeyboard).click();

  await sendVoiceNote(omar, await omar.context.directory.findUserId(phone.phoneE164));
  const recordButton = phone.getButton(ar.voice.record);
  await recordButton.hover();
  const { x, y } = await recordButton.boundingBox();
  await phone.page.mouse.down();
  await phone.getText(ar.voice.slideToCancel).waitFor();
  await captureScreen(phone, 'arabic-voice-held');
  await phone.page.mouse.move(x, y - 80);
  await phone.page.mouse.up();
  await captureScreen(phone, 'arabic-voice-locked');
  await phone.getButton(ar.voice.stop).click();
  await captureScreen(phone, 'arabic-voice-draft');
});

test('Top up in Arabic', async ({ createPhone, server }) => {
  const { phone } = await createArabicPhone({ createPhone, server }, 0);
  await phone.getButton(ar.chats.openMenu).click();
  await phone.getButton(ar.dialOut.title).click();
  for (const key of LANDLINE) await phone.getButton(key).click();
  await phone.getText(ar.dialOut.lowBalanceTitle).waitFor();
  await phone.getButton(ar.topUp.title).click();
  const payButton = phone.getButton(createTextPattern(ar.topUp.pay));
  await payButton.waitFor();
  await captureScreen(phone, 'arabic-top-up');
  await payButton.click();
  await phone.getText(ar.topUp.receipt.balanceAfter).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'arabic-top-up-receipt');
});
