import { expect, test } from './support/fixtures';
import { getCandidate, getRecipientRow, inviteToGroup, registerAccounts } from './support/groups';
import { attachFiles, createImageFile, sendPreview } from './support/media';
import {
  dragRight,
  openChatWithBen,
  openMessageMenu,
  reactToMessage,
  runMessageAction,
} from './support/message-actions';
import { sendDocument } from '../../dev/testing/attachments';
import { getLatestMessage, sendReply } from '../../dev/testing/message-actions';
import { sendVoiceNote } from '../../dev/testing/voice-notes';
import { deleteMessageForEveryone } from '../src/messaging/actions/deletions';
import { sendReaction } from '../src/messaging/actions/reactions';
import { sendMessage } from '../src/messaging/outgoing-messages';

const QUESTION = 'Can you meet me?';

let phone, ben, userId, question;

test.beforeEach(async ({ createPhone, server }) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  ({ phone, ben, userId } = await openChatWithBen({ createPhone, server }, { permissions }));
  await phone.sendText('Morning');
  await expect(phone.getStatus('Morning', 'Delivered')).toBeVisible();
  question = await ben.sendText(userId, QUESTION);
  await expect(phone.getMessages(QUESTION)).toBeVisible();
});

function expectBenToHave(expectedMessage, conversationId = userId) {
  return expect.poll(() => getLatestMessage(ben, conversationId)).toMatchObject(expectedMessage);
}

const closeMenu = () => phone.getButton('Close').click({ position: { x: 10, y: 10 } });

test('a reaction made offline arrives later, and a tap in the list removes it', async () => {
  await phone.setOnline(false);
  await reactToMessage(phone, QUESTION, '❤️');
  await expect(phone.getButton('Reactions: ❤️')).toBeVisible();
  await phone.setOnline(true);
  await expectBenToHave({ reactions: [{ userId, emoji: '❤️' }] });
  await sendReaction(ben.context, question.id, '❤️');
  await phone.getButton('Reactions: ❤️ 2').click();
  await phone.getRow('Tap to remove').click();
  await expectBenToHave({ reactions: [{ userId: ben.userId }] });
});

test('the reaction menu of a large group shows the cost', async ({ server }) => {
  const otherIds = await registerAccounts(server, 40);
  await inviteToGroup(ben, phone, { title: 'Village', otherIds });
  await phone.goBack();
  await phone.openChat('Village');
  await phone.sendText('Market day');
  await openMessageMenu(phone, phone.getMessages('Market day'));
  await expect(phone.page.getByRole('dialog')).toContainText('≈12 KB');
});

test('Reply quotes the message on both phones', async () => {
  await runMessageAction(phone, QUESTION, 'Reply');
  await expect(phone.getText('Replying to Ben')).toBeVisible();
  await phone.sendText('Of course');
  await expect(phone.getMessages('Of course')).toContainText(QUESTION);
  await expect(phone.getText('Replying to Ben')).toBeHidden();
  await expectBenToHave({ body: 'Of course', quote: { original: { id: question.id } } });
});

test('a swipe starts a reply, which can be cancelled', async () => {
  await dragRight(phone, phone.getMessages(QUESTION), 120);
  await expect(phone.getField('Message')).toBeFocused();
  await phone.getButton('Cancel reply').click();
  await phone.sendText('Something else');
  await expectBenToHave({ body: 'Something else', quote: null });
});

test('a drag on a waveform seeks and starts no reply', async () => {
  await sendVoiceNote(ben, userId);
  await expect(phone.getButton('Play voice message')).toBeEnabled();
  const slider = phone.page.getByRole('slider');
  await dragRight(phone, slider, 150);
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
  await expect(phone.getButton('Cancel reply')).toBeHidden();
});

test('Copy puts the text on the clipboard', async () => {
  await runMessageAction(phone, QUESTION, 'Copy');
  await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toBe(QUESTION);
});

test('Forward sends a labelled copy to the chosen chat', async () => {
  const groupId = await inviteToGroup(ben, phone, { title: 'Hikers' });
  await runMessageAction(phone, QUESTION, 'Forward');
  await phone.getField('Search chats and contacts').fill('hik');
  await expect(getCandidate(phone, 'Ben Example')).toBeHidden();
  await getCandidate(phone, 'Hikers').click();
  await phone.getButton('Forward to 1 chat').click();
  await expect(phone.getMessages('Forwarded')).toContainText(QUESTION);
  await expectBenToHave({ body: QUESTION, isForwarded: 1 }, groupId);
});

test('Edit changes the text on both phones and keeps the draft', async () => {
  await phone.sendText('At nine');
  await phone.getField('Message').fill('Bring cake');
  await runMessageAction(phone, 'At nine', 'Edit');
  await expect(phone.getField('Message')).toHaveValue('At nine');
  await phone.getField('Message').fill('At ten');
  await phone.getButton('Save changes').click();
  await expect(phone.getMessages('At ten')).toContainText('Edited');
  await expect(phone.getField('Message')).toHaveValue('Bring cake');
  await expectBenToHave({ body: 'At ten', isEdited: 1 });
});

test('a received message can be deleted only for me, and not edited', async () => {
  await openMessageMenu(phone, phone.getMessages(QUESTION));
  await expect(phone.getButton(/^(Edit|Delete for everyone)$/)).toHaveCount(0);
  await phone.getButton('Delete for me').click();
  await phone.getButton('Delete').click();
  await expect(phone.getMessages()).toHaveText([/Morning/]);
});

test('Delete for everyone leaves a note on both phones', async () => {
  await phone.sendText('Wrong chat');
  await expectBenToHave({ body: 'Wrong chat' });
  await runMessageAction(phone, 'Wrong chat', 'Delete for everyone');
  await phone.getButton('Delete').click();
  await expect(phone.getMessages('You deleted this message')).toBeVisible();
  await expectBenToHave({ kind: 'deleted', body: null });
});

test('the author’s deletion erases the quoted text too', async () => {
  await sendReply(ben, question, 'Well?');
  await expect(phone.getMessages(QUESTION)).toHaveCount(2);
  await deleteMessageForEveryone(ben.context, question.id);
  await expect(phone.getMessages('This message was deleted')).toHaveCount(2);
  await expect(phone.getMessages(QUESTION)).toHaveCount(0);
});

test('Details lists the recipient', async () => {
  await runMessageAction(phone, 'Morning', 'Details');
  await expect(getRecipientRow(phone, 'Ben Example')).toBeVisible();
});

test('a long press on any kind of bubble opens the menu and presses no control', async () => {
  async function expectOnlyMenu(locator) {
    await openMessageMenu(phone, locator);
    await closeMenu();
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
    await expect(locator).toBeVisible();
  }
  await attachFiles(phone, 'Gallery', await createImageFile(phone, 640, 300));
  await sendPreview(phone);
  await expect(phone.page.getByRole('img', { name: 'Delivered' })).toHaveCount(2);
  await expectOnlyMenu(phone.getButton('Open photo'));
  await sendVoiceNote(ben, userId);
  await expect(phone.getButton('Play voice message')).toBeEnabled();
  await expectOnlyMenu(phone.getButton('Play voice message'));
  await sendDocument(ben, userId, { bytes: new Uint8Array(10) });
  await expectOnlyMenu(phone.getMessages('report.pdf'));
  await sendMessage(ben.context, userId, { kind: 'sticker', details: { name: 'party' } });
  await expectOnlyMenu(phone.page.getByRole('img', { name: 'Party sticker' }));
  const details = { latitude: 38.8899, longitude: -77.0091, accuracyM: 30 };
  await sendMessage(ben.context, userId, { kind: 'location', details });
  await expectOnlyMenu(phone.getMessages('Ben’s location').getByRole('button'));
});

test('the menu has a row that opens each link of a message', async () => {
  const urls = ['https://pipit.example/map', 'https://pipit.example/rota'];
  await phone.page.evaluate(() => {
    globalThis.openedUrls = [];
    globalThis.open = (url) => globalThis.openedUrls.push(url);
  });
  await ben.sendText(userId, `See ${urls[0]} and ${urls[1]}, mainly ${urls[0]}`);
  for (const url of urls) {
    await openMessageMenu(phone, phone.getMessages('See'));
    await phone.getRow('Open link').filter({ hasText: url }).click();
  }
  await expect.poll(() => phone.page.evaluate(() => globalThis.openedUrls)).toEqual(urls);
});
