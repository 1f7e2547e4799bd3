import { LARGE_FILE, setUpAttachmentPhones, SMALL_FILE } from './attachment-phones';
import { exchangeText } from './two-phones';
import { SimulatedAudio } from '../../../dev/simulation/simulated-audio';
import { sendDocument } from '../../../dev/testing/attachments';
import { getLatestMessage, sendReply } from '../../../dev/testing/message-actions';
import { sendVoiceNote } from '../../../dev/testing/voice-notes';
import { searchMessages } from '../../src/db/message-search';
import { listOutboxHead } from '../../src/db/outbox';
import { saveReplyDraft } from '../../src/db/reply-drafts';
import {
  deleteMessageForEveryone,
  deleteMessageLocally,
} from '../../src/messaging/actions/deletions';
import { editMessage } from '../../src/messaging/actions/edits';
import { sendReaction } from '../../src/messaging/actions/reactions';
import { ItemKind } from '../../src/messaging/constants';
import { retryMessage } from '../../src/messaging/outgoing-messages';

const fixture = setUpAttachmentPhones();
let simulation, alice, bob;

beforeEach(() => {
  ({ simulation, alice, bob } = fixture);
});

const deliverText = (text) => exchangeText(simulation, alice, bob, text);
const getReceivedMessage = () => getLatestMessage(bob, alice.userId);
const listQueuedItems = () => listOutboxHead(alice.context.database, bob.userId, 10);

/** Returns every value in the database of `phone` as text. */
async function dumpDatabase({ context: { database } }) {
  const values = [];
  for (const { name } of await database.getAll(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    values.push(...(await database.getAll(`SELECT * FROM ${name}`)).flatMap(Object.values));
  }
  return values.map((value) => (ArrayBuffer.isView(value) ? Buffer.from(value) : value)).join();
}

describe('an edit', () => {
  test('made offline arrives after a restart', async () => {
    const { id } = await deliverText('at nine');
    alice.setOnline(false);
    await editMessage(alice.context, id, 'at ten');
    await alice.restart();
    alice.setOnline(true);
    await simulation.advanceTime();
    expect(await getReceivedMessage()).toMatchObject({ body: 'at ten', isEdited: 1 });
  });

  test('replaces a queued edit', async () => {
    const { id } = await deliverText('at nine');
    alice.setOnline(false);
    await editMessage(alice.context, id, 'at ten');
    await editMessage(alice.context, id, 'at noon');
    expect(await listQueuedItems()).toMatchObject([{ kind: ItemKind.EDIT }]);
  });

  test('changes what a search finds', async () => {
    await editMessage(alice.context, (await deliverText('at nine')).id, 'at ten');
    await simulation.advanceTime();
    expect(await searchMessages(bob.context.database, 'nine', 10)).toHaveLength(0);
    expect(await searchMessages(bob.context.database, 'ten', 10)).toHaveLength(1);
  });

  test('of a caption during the upload arrives with the file', async () => {
    const { id } = await sendDocument(alice, bob.userId, { bytes: LARGE_FILE, caption: 'draft' });
    await fixture.advanceUntilHalfway('uploadedBytes');
    await editMessage(alice.context, id, 'final');
    await simulation.advanceTime();
    expect(await getReceivedMessage()).toMatchObject({ kind: 'document', body: 'final' });
  });

  test('reaches a changed key only through Retry', async () => {
    bob.setOnline(false);
    const { id } = await deliverText('at nine');
    const newPhone = await simulation.createPhone('Bob', bob.phoneE164);
    await simulation.advanceTime();
    await editMessage(alice.context, id, 'at ten');
    expect(await listQueuedItems()).toEqual([]);
    await retryMessage(alice.context, id);
    await simulation.advanceTime();
    expect(await newPhone.listTexts(alice.userId)).toEqual(['at ten']);
  });

  test.each([
    ['blank', ' '],
    ['too long', 'a'.repeat(4097)],
  ])('that is %s is refused', async (_, text) => {
    const { id } = await deliverText('at nine');
    await expect(editMessage(alice.context, id, text)).rejects.toThrow(RangeError);
  });
});

describe('a deletion for everyone', () => {
  test('erases the text, its quote and its reactions on both phones', async () => {
    const { id } = await deliverText('secret');
    const received = await getReceivedMessage();
    await sendReply(bob, received, 'noted');
    await sendReaction(bob.context, received.id, '👍');
    await simulation.advanceTime();
    await deleteMessageForEveryone(alice.context, id);
    await simulation.advanceTime();
    expect(await getReceivedMessage()).toMatchObject({ quote: { original: { kind: 'deleted' } } });
    for (const phone of [alice, bob]) expect(await dumpDatabase(phone)).not.toMatch(/secret|👍/);
  });

  test('catches up with a copy that is in flight', async () => {
    await deliverText('opens the session');
    alice.link.roundTripMs = 4000;
    const { id } = await alice.sendText(bob.userId, 'secret');
    await simulation.advanceTime(500);
    await deleteMessageForEveryone(alice.context, id);
    await simulation.advanceTime();
    expect(await getReceivedMessage()).toMatchObject({ kind: 'deleted', body: null });
  });

  test('hides a reaction that crosses it', async () => {
    const { id } = await deliverText('secret');
    await sendReaction(bob.context, (await getReceivedMessage()).id, '👍');
    await deleteMessageForEveryone(alice.context, id);
    await simulation.advanceTime();
    expect(await getLatestMessage(alice, bob.userId)).toMatchObject({ id, reactions: [] });
  });

  test('erases the file on both phones', async () => {
    await deleteMessageForEveryone(alice.context, (await fixture.deliverFile(SMALL_FILE)).id);
    await simulation.advanceTime();
    for (const phone of [alice, bob]) expect(phone.adapters.files.listFiles()).toEqual([]);
  });

  test('stops the recipient’s download', async () => {
    const { id } = await fixture.deliverFile(LARGE_FILE);
    bob.link.bitsPerSecond = 400_000;
    await fixture.tapDownload();
    await fixture.advanceUntilHalfway('downloadedBytes');
    await deleteMessageForEveryone(alice.context, id);
    await simulation.advanceTime();
    expect(fixture.getBlobs().downloadedBytes).toBeLessThan(LARGE_FILE.length);
    expect(bob.adapters.files.listFiles()).toEqual([]);
  });

  test('stops the recipient’s playback', async () => {
    const { voicePlayer } = bob.context;
    bob.adapters.audio = new SimulatedAudio(simulation.clock, 'ogg');
    const { id } = await sendVoiceNote(alice, bob.userId);
    await simulation.advanceTime();
    const attachment = await fixture.getReceivedAttachment();
    await voicePlayer.playNote({ ...attachment, id: attachment.messageId });
    expect(voicePlayer.state.isPlaying).toBe(true);
    await deleteMessageForEveryone(alice.context, id);
    await simulation.advanceTime();
    expect(bob.adapters.audio.playback).toBeNull();
  });
});

test('a deletion for me leaves the recipient’s copy', async () => {
  await deleteMessageLocally(alice.context, (await deliverText('keep this')).id);
  await simulation.advanceTime();
  expect(await alice.listTexts(bob.userId)).toEqual(['Hello']);
  expect(await bob.listTexts(alice.userId)).toEqual(['Hello', 'keep this']);
});

describe.each([
  ['for me', deleteMessageLocally],
  ['for everyone', deleteMessageForEveryone],
])('deleting an unsent message %s', (_, deleteMessage) => {
  test('leaves no text in the outbox and no bubble at the recipient', async () => {
    alice.setOnline(false);
    const { id } = await deliverText('secret');
    await editMessage(alice.context, id, 'another secret');
    await deleteMessage(alice.context, id);
    expect(await dumpDatabase(alice)).not.toContain('secret');
    alice.setOnline(true);
    await simulation.advanceTime();
    expect(await bob.listMessages(alice.userId)).toMatchObject([{ body: 'Hello' }]);
  });

  test('stops its upload and erases its file', async () => {
    const { id } = await fixture.queueFile(LARGE_FILE);
    await fixture.advanceUntilHalfway('uploadedBytes');
    const putSpy = jest.spyOn(alice.context.http, 'put');
    await deleteMessage(alice.context, id);
    await simulation.advanceTime();
    expect(putSpy).not.toHaveBeenCalled();
    expect(alice.adapters.files.listFiles()).toEqual([]);
  });

  test('cancels a reply to it', async () => {
    const message = await alice.sendText(bob.userId, 'secret');
    await saveReplyDraft(alice.context.database, message);
    await deleteMessage(alice.context, message.id);
    await deliverText('next');
    expect(await getReceivedMessage()).toMatchObject({ body: 'next', quote: null });
  });
});
