import { captureScreen } from './capture';
import { createPhotoFile } from './sample-media';
import { expect, test } from '../../client/e2e/support/fixtures';
import { getCandidate, inviteToGroup } from '../../client/e2e/support/groups';
import { attachFiles, sendPreview } from '../../client/e2e/support/media';
import {
  getReactionOption,
  openChatWithBen,
  openMessageMenu,
  reactToMessage,
  runMessageAction,
} from '../../client/e2e/support/message-actions';
import { saveReplyDraft } from '../../client/src/db/reply-drafts';
import { deleteMessageForEveryone } from '../../client/src/messaging/actions/deletions';
import { sendReaction } from '../../client/src/messaging/actions/reactions';
import { sendMessage } from '../../client/src/messaging/outgoing-messages';
import { sendReply } from '../testing/message-actions';

const PACKING_LIST = [
  ...['Sleeping bags', 'Two mats', 'The stove', 'Spare gas', 'Matches', 'A pot', 'Mugs', 'Coffee'],
  ...['Rice', 'Tinned beans', 'Oranges', 'Water for two days', 'The map', 'A torch', 'Batteries'],
  ...['Plasters', 'Sun cream', 'Rain jackets', 'Dry socks', 'Rope', 'Bin bags', 'Playing cards'],
];

test('message actions', async ({ createPhone, server }) => {
  const { phone, ben, userId } = await openChatWithBen({ createPhone, server });
  const groupId = await inviteToGroup(ben, phone, { title: 'Weekend Hikers' });
  await phone.sendText('Timetable: https://example.com/bus');
  await ben.sendText(userId, 'Can you meet me at the station? The signal comes and goes out here.');
  await runMessageAction(phone, 'Can you meet', 'Reply');
  await captureScreen(phone, 'actions-reply');
  await phone.sendText('Of course. When?');
  await runMessageAction(phone, 'Of course', 'Edit');
  await expect(phone.getButton('Save changes')).toBeVisible();
  await phone.getField('Message').fill('Of course. What time?');
  await captureScreen(phone, 'actions-edit');
  await phone.getButton('Save changes').click();
  await ben.sendText(userId, 'Around noon. I’m bringing cake');
  await reactToMessage(phone, 'Around noon', '❤️');
  await ben.sendText(userId, 'שלום Ana!');
  await ben.sendText(userId, 'Recipe: https://example.com/cake');
  const mistake = await ben.sendText(userId, 'Wrong chat');
  await expect(phone.getMessages('Wrong chat')).toBeVisible();
  await deleteMessageForEveryone(ben.context, mistake.id);
  await captureScreen(phone, 'actions-conversation');

  await openMessageMenu(phone, phone.getMessages('Of course'));
  await captureScreen(phone, 'actions-menu');
  await phone.getButton('Delete for everyone').click();
  await captureScreen(phone, 'actions-delete');
  await phone.getButton('Cancel').click();
  await openMessageMenu(phone, phone.getMessages('Recipe'));
  await captureScreen(phone, 'actions-link-menu');
  await phone.getButton('Close').click({ position: { x: 10, y: 10 } });

  const proposal = await ben.sendText(groupId, 'Clear skies on Saturday. Shall we do the trail?');
  await sendReaction(ben.context, proposal.id, '👍');
  await runMessageAction(phone, 'Around noon', 'Forward');
  await getCandidate(phone, 'Weekend Hikers').click();
  await captureScreen(phone, 'actions-forward');
  await phone.getButton('Forward to 1 chat').click();
  await openMessageMenu(phone, phone.getMessages('Clear skies'));
  await phone.getButton('More reactions').click();
  await captureScreen(phone, 'actions-more-reactions');
  await getReactionOption(phone, '😍').click();
  await runMessageAction(phone, 'Clear skies', 'Reply');
  await attachFiles(
    phone,
    'Gallery',
    await createPhotoFile(phone, 'lake', { width: 640, height: 300 }),
  );
  await sendPreview(phone);
  await saveReplyDraft(ben.context.database, proposal);
  await sendMessage(ben.context, groupId, { kind: 'sticker', details: { name: 'party' } });
  await expect(phone.page.getByRole('img', { name: 'Party sticker' })).toBeVisible();
  await captureScreen(phone, 'actions-group');
  await phone.getButton(/^Reactions/).click();
  await captureScreen(phone, 'actions-reactions');
});

test('unread divider and highlight', async ({ createPhone, server }) => {
  const { phone, ben, userId } = await openChatWithBen({ createPhone, server });
  await phone.sendText('What do we need?');
  await phone.goBack();
  const first = await ben.sendText(userId, 'A tent');
  for (const item of PACKING_LIST) await ben.sendText(userId, item);
  await sendReply(ben, first, 'The big one');
  await phone.openChat('The big one');
  await captureScreen(phone, 'actions-unread');
  await phone.getButton('Go to the latest message').click();
  await phone.getMessages('The big one').getByRole('button').click();
  await captureScreen(phone, 'actions-highlight');
});
