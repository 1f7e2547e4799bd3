import { setUpGroup } from './group-phones';
import { exchangeText } from './two-phones';
import { readLatestFile, sendDocument } from '../../../dev/testing/attachments';
import {
  getLatestMessage,
  listUserMessages,
  sendReply,
} from '../../../dev/testing/message-actions';
import { blockContact } from '../../src/contacts/blocking';
import { listForwardTargets } from '../../src/db/forward-targets';
import { countOutboxItems } from '../../src/db/outbox';
import { saveReplyDraft } from '../../src/db/reply-drafts';
import { deleteMessageForEveryone } from '../../src/messaging/actions/deletions';
import { editMessage } from '../../src/messaging/actions/edits';
import { forwardMessage } from '../../src/messaging/actions/forwarding';
import { sendReaction } from '../../src/messaging/actions/reactions';
import { getAudience } from '../../src/messaging/addressing';
import { ItemKind } from '../../src/messaging/constants';
import { addMembers, leaveGroup } from '../../src/messaging/groups/actions';
import { generateMessageId } from '../../src/messaging/message-id';
import { encodeMessageReference } from '../../src/messaging/message-reference';

const FILE_BYTES = Buffer.from('timetable');

const fixture = setUpGroup();
let simulation, alice, ben, chloe, diego, groupId, message;

beforeEach(async () => {
  ({ simulation, alice, ben, chloe, diego, groupId } = fixture);
  message = await fixture.postText(ben, 'at nine');
});

const getGroupMessage = (phone) => getLatestMessage(phone, groupId);

async function reactToLatest(phone, emoji) {
  await sendReaction(phone.context, (await getGroupMessage(phone)).id, emoji);
  await simulation.advanceTime();
}

/** Sends an item without the checks of the sender's own app. */
async function sendRawItem({ context }, conversationId, kind, fields) {
  await context.database.runInTransaction(async (tx) => {
    const { peerIds, scope } = await getAudience(context, tx, conversationId);
    for (const peerId of peerIds) {
      await context.outbox.enqueueItem(tx, peerId, { kind, conversationId, scope, fields });
    }
  });
  await simulation.advanceTime();
}

async function expectOnEveryPhone(expectedMessage) {
  await simulation.advanceTime();
  for (const phone of [alice, ben, chloe]) {
    expect(await getGroupMessage(phone)).toMatchObject(expectedMessage);
  }
}

describe('edits and deletions', () => {
  test('the author’s edit reaches every member', async () => {
    await editMessage(ben.context, message.id, 'at ten');
    await expectOnEveryPhone({ body: 'at ten' });
  });

  test('the author’s deletion reaches every member', async () => {
    await deleteMessageForEveryone(ben.context, message.id);
    await expectOnEveryPhone({ kind: 'deleted', body: null });
  });

  test('the app of another member refuses both', async () => {
    const { id } = await getGroupMessage(alice);
    await expect(editMessage(alice.context, id, 'forged')).rejects.toThrow('senderId');
    await expect(deleteMessageForEveryone(alice.context, id)).rejects.toThrow('senderId');
  });

  test.each(['EDIT', 'DELETE'])(
    'even an admin’s %s item changes no other member’s message',
    async (name) => {
      await sendRawItem(alice, groupId, ItemKind[name], [message.wireId, 'forged']);
      await expectOnEveryPhone({ kind: 'text', body: 'at nine' });
    },
  );

  test('a member who joined after the message is not sent its edit', async () => {
    await fixture.runAction(alice, addMembers, [diego.userId]);
    await editMessage(ben.context, message.id, 'at ten');
    expect(await countOutboxItems(ben.context.database, diego.userId)).toMatchObject({
      itemCount: 0,
    });
  });

  test('a new member’s edit applies although it arrives before the state that adds them', async () => {
    chloe.setOnline(false);
    await fixture.runAction(alice, addMembers, [diego.userId]);
    await editMessage(diego.context, (await fixture.postText(diego, 'helo')).id, 'hello');
    alice.setOnline(false);
    await fixture.connectPhones(chloe);
    expect(await chloe.listTexts(groupId)).toEqual(['at nine']);
    await fixture.connectPhones(alice);
    expect(await getGroupMessage(chloe)).toMatchObject({ body: 'hello', isEdited: 1 });
  });
});

describe('reactions', () => {
  test('each member has one, the latest', async () => {
    await reactToLatest(alice, '👍');
    await reactToLatest(chloe, '🇰🇪');
    await reactToLatest(alice, '👨‍👩‍👧‍👦');
    await expectOnEveryPhone({
      reactions: [
        { userId: chloe.userId, emoji: '🇰🇪' },
        { userId: alice.userId, emoji: '👨‍👩‍👧‍👦' },
      ],
    });
  });

  test('a removal reaches every member', async () => {
    await reactToLatest(alice, '👍');
    await reactToLatest(alice, null);
    await expectOnEveryPhone({ reactions: [] });
  });

  test('changes made offline leave one item per member', async () => {
    alice.setOnline(false);
    await reactToLatest(alice, '👍');
    await reactToLatest(alice, '❤️');
    expect(await countOutboxItems(alice.context.database, ben.userId)).toMatchObject({
      itemCount: 1,
    });
    await fixture.connectPhones(alice);
    await expectOnEveryPhone({ reactions: [{ emoji: '❤️' }] });
  });

  test.each(['a', '👍👍', '', 7])('the value %j is refused', async (emoji) => {
    await sendRawItem(alice, groupId, ItemKind.REACTION, [encodeMessageReference(message), emoji]);
    expect(await listUserMessages(ben, groupId)).toMatchObject([
      { reactions: [] },
      { kind: 'unsupported' },
    ]);
  });
});

describe('before the target arrives', () => {
  beforeEach(async () => {
    chloe.setOnline(false);
    await fixture.postText(ben, 'by bus?');
    ben.setOnline(false);
    await fixture.connectPhones(chloe);
  });

  test('a reaction is stored, and shows with the target', async () => {
    await reactToLatest(alice, '👍');
    expect(await getGroupMessage(chloe)).toMatchObject({ body: 'at nine', reactions: [] });
    await fixture.connectPhones(ben);
    await expectOnEveryPhone({ body: 'by bus?', reactions: [{ emoji: '👍' }] });
  });

  test('a reply shows, and gets its quote with the target', async () => {
    await sendReply(alice, await getGroupMessage(alice), 'yes');
    await simulation.advanceTime();
    expect(await getGroupMessage(chloe)).toMatchObject({ body: 'yes', quote: { original: null } });
    await fixture.connectPhones(ben);
    await expectOnEveryPhone({ body: 'yes', quote: { original: { body: 'by bus?' } } });
  });
});

describe('replies', () => {
  test('a file can be a reply, also after a restart', async () => {
    await saveReplyDraft(ben.context.database, message);
    await ben.restart();
    await sendDocument(ben, groupId, { bytes: FILE_BYTES });
    await expectOnEveryPhone({ kind: 'document', quote: { original: { body: 'at nine' } } });
  });

  test('the message after a reply quotes nothing', async () => {
    await sendReply(ben, message, 'sharp');
    await ben.sendText(groupId, 'bring water');
    await expectOnEveryPhone({ body: 'bring water', quote: null });
  });
});

test('items in a direct chat cannot address a message of the group', async () => {
  const reference = encodeMessageReference(message);
  const replyFields = [generateMessageId().wireId, 'reply', null, null, null, reference];
  await sendRawItem(ben, alice.userId, ItemKind.MESSAGE, replyFields);
  await sendRawItem(ben, alice.userId, ItemKind.REACTION, [reference, '👍']);
  await sendRawItem(ben, alice.userId, ItemKind.EDIT, [message.wireId, 'at ten']);
  expect(await getLatestMessage(alice, ben.userId)).toMatchObject({ quote: { original: null } });
  expect(await getGroupMessage(alice)).toMatchObject({ body: 'at nine', reactions: [] });
});

describe('forwarding', () => {
  test('a copy has the label, and neither its own quote nor that of a reply draft', async () => {
    const reply = await sendReply(ben, message, 'sharp');
    await saveReplyDraft(ben.context.database, message);
    await forwardMessage(ben.context, reply, groupId);
    await expectOnEveryPhone({ body: 'sharp', isForwarded: 1, quote: null });
  });

  test('a file that is forwarded offline outlives its original', async () => {
    await exchangeText(simulation, diego, ben, 'Send it to me');
    const original = await sendDocument(ben, groupId, { bytes: FILE_BYTES });
    ben.setOnline(false);
    await forwardMessage(ben.context, original, diego.userId);
    await deleteMessageForEveryone(ben.context, original.id);
    await fixture.connectPhones(ben);
    expect(await readLatestFile(diego, ben.userId)).toEqual(FILE_BYTES);
  });

  test('the targets exclude blocked peers and groups that were left', async () => {
    const listTargetIds = async () =>
      (await listForwardTargets(ben.context.database)).map(({ id }) => id);
    await exchangeText(simulation, ben, chloe, 'hi');
    await exchangeText(simulation, ben, diego, 'hi');
    expect(await listTargetIds()).toEqual([diego.userId, chloe.userId, groupId]);
    await blockContact(ben.context, diego.userId);
    await fixture.runAction(ben, leaveGroup);
    expect(await listTargetIds()).toEqual([chloe.userId]);
  });
});
