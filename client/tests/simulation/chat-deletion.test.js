import { LARGE_FILE, setUpAttachmentPhones, SMALL_FILE } from './attachment-phones';
import { setUpGroup } from './group-phones';
import { exchangeText } from './two-phones';
import { searchMessages } from '../../src/db/message-search';
import { getVoiceDraft, insertVoiceDraft } from '../../src/db/voice-drafts';
import { deleteChat } from '../../src/messaging/conversations/deletion';
import { saveDraft } from '../../src/messaging/conversations/local-state';
import { addMembers } from '../../src/messaging/groups/actions';

describe('deleting a direct chat', () => {
  const fixture = setUpAttachmentPhones();

  test('erases its messages, files and drafts on this phone only', async () => {
    const { simulation, alice, bob } = fixture;
    const { database } = bob.context;
    const audio = { mime: 'audio/ogg', durationMs: 1, waveform: '', bytes: new Uint8Array(1) };
    await fixture.deliverFile(SMALL_FILE);
    await saveDraft(bob.context, alice.userId, 'Thanks');
    await insertVoiceDraft(database, { id: '1', conversationId: alice.userId, ...audio });
    expect(bob.adapters.files.listFiles()).toHaveLength(1);

    await deleteChat(bob.context, alice.userId);
    await simulation.advanceTime();
    expect(await bob.listConversations()).toEqual([]);
    expect(await searchMessages(database, 'Hello', 1)).toEqual([]);
    expect(await getVoiceDraft(database, alice.userId)).toBeNull();
    expect(bob.adapters.files.listFiles()).toEqual([]);
    expect(await alice.listMessages(bob.userId)).toHaveLength(2);
  });

  test('drops undelivered messages', async () => {
    const { simulation, alice, bob } = fixture;
    bob.setOnline(false);
    await exchangeText(simulation, alice, bob, 'Undelivered');
    await deleteChat(alice.context, bob.userId);
    bob.setOnline(true);
    await exchangeText(simulation, alice, bob, 'Question');
    expect(await bob.listTexts(alice.userId)).toEqual(['Hello', 'Question']);
  });

  test('lets the peer start the chat again', async () => {
    const { simulation, alice, bob } = fixture;
    await deleteChat(alice.context, bob.userId);
    await exchangeText(simulation, bob, alice, 'Still there?');
    expect(await alice.listTexts(bob.userId)).toEqual(['Still there?']);
  });

  test('stops its upload', async () => {
    const { simulation, alice, bob } = fixture;
    alice.link.bitsPerSecond = 400_000;
    await fixture.queueFile(LARGE_FILE);
    await fixture.advanceUntilHalfway('uploadedBytes');
    const putSpy = jest.spyOn(alice.context.http, 'put');
    await deleteChat(alice.context, bob.userId);
    await simulation.advanceTime();
    expect(putSpy).not.toHaveBeenCalled();
    expect(alice.adapters.files.listFiles()).toEqual([]);
  });
});

describe('in a group', () => {
  const fixture = setUpGroup();

  test('the last admin’s deletion, offline, promotes the longest-standing member', async () => {
    const { alice, ben, chloe } = fixture;
    alice.setOnline(false);
    await fixture.runAction(alice, deleteChat);
    await fixture.postText(chloe, 'Saturday?');
    await fixture.connectPhones(alice);
    await fixture.expectRoster([ben, chloe], 'Ben* Chloe');
    expect(await alice.listConversations()).toEqual([]);
  });

  test('a member’s deletion sends the departure but not the queued messages', async () => {
    const { alice, ben, chloe, groupId } = fixture;
    ben.setOnline(false);
    await fixture.postText(ben, 'Undelivered');
    await fixture.runAction(ben, deleteChat);
    await fixture.connectPhones(ben);
    await fixture.expectRoster([alice, chloe], 'Alice* Chloe');
    expect(await alice.listTexts(groupId)).toEqual([]);
  });

  test('a member who deleted the chat can be added again', async () => {
    const { alice, ben, groupId } = fixture;
    await fixture.postText(alice, 'Before');
    await fixture.runAction(ben, deleteChat);
    await fixture.runAction(alice, addMembers, [ben.userId]);
    await fixture.postText(alice, 'After');
    expect(await ben.listTexts(groupId)).toEqual(['After']);
  });

  test('deleting a direct chat keeps the group messages that are queued for that peer', async () => {
    const { alice, ben, groupId } = fixture;
    alice.setOnline(false);
    await alice.sendText(ben.userId, 'Direct');
    await fixture.postText(alice, 'To the group');
    await deleteChat(alice.context, ben.userId);
    await fixture.connectPhones(alice);
    expect(await ben.listTexts(groupId)).toEqual(['To the group']);
  });
});
