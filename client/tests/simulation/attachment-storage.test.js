import { LARGE_FILE, setUpAttachmentPhones, SMALL_FILE } from './attachment-phones';
import { exchangeText } from './two-phones';
import { readLatestFile } from '../../../dev/testing/attachments';
import { listSharedMedia, listStorageUsage } from '../../src/db/attachments';
import { forwardAttachment } from '../../src/media/send-attachment';
import { clearMedia } from '../../src/media/storage';

const fixture = setUpAttachmentPhones();

beforeEach(() => fixture.deliverFile(SMALL_FILE));

test('storage use and shared media count only stored files', async () => {
  const { database } = fixture.bob.context;
  const conversationId = fixture.alice.userId;
  await fixture.deliverFile(LARGE_FILE);
  expect(await listStorageUsage(database)).toEqual([
    { conversationId, fileCount: 1, sizeBytes: SMALL_FILE.length },
  ]);
  expect(await listSharedMedia(database, conversationId, ['document'])).toHaveLength(1);
});

test('clearing media keeps a file that is still to be delivered', async () => {
  const { simulation, alice, bob } = fixture;
  bob.setOnline(false);
  const undelivered = await fixture.deliverFile(LARGE_FILE);
  expect(await clearMedia(alice.context)).toBe(SMALL_FILE.length);
  await simulation.advanceTime();
  expect(alice.adapters.files.listFiles()).toEqual([`${undelivered.id}.bin`]);
});

test('a forwarded file outlives the original message', async () => {
  const { simulation, alice, bob } = fixture;
  const carol = await simulation.createPhone('Carol');
  await exchangeText(simulation, carol, bob, 'Hello');
  const original = (await bob.listMessages(alice.userId)).at(-1);
  await forwardAttachment(bob.context, original, carol.userId);
  await bob.context.database.run('DELETE FROM messages WHERE id = ?', [original.id]);
  await simulation.advanceTime();
  expect((await readLatestFile(carol, bob.userId)).equals(SMALL_FILE)).toBe(true);
});

test('sign-out erases the files', async () => {
  fixture.bob.setOnline(false);
  await fixture.simulation.advanceUntilSettled(fixture.bob.account.signOut());
  expect(fixture.bob.adapters.files.listFiles()).toEqual([]);
});

test('an interrupted sign-out erases the files on the next start', async () => {
  const { simulation, bob } = fixture;
  bob.setOnline(false);
  jest.spyOn(bob.adapters.files, 'deleteAllFiles').mockRejectedValueOnce(new Error('killed'));
  await expect(simulation.advanceUntilSettled(bob.account.signOut())).rejects.toThrow('killed');
  await bob.restart();
  expect(bob.adapters.files.listFiles()).toEqual([]);
});
