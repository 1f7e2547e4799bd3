import { LARGE_FILE, setUpAttachmentPhones, SMALL_FILE } from './attachment-phones';
import { exchangeText } from './two-phones';
import { readLatestFile } from '../../../dev/testing/attachments';
import { listSharedMedia } from '../../src/db/attachments';
import { cancelDownload } from '../../src/media/download';
import { forwardAttachment } from '../../src/media/send-attachment';
import { clearMedia } from '../../src/media/storage';
import { measureStorageUsage } from '../../src/media/storage-usage';
import { deleteMessageLocally } from '../../src/messaging/actions/deletions';

const fixture = setUpAttachmentPhones();

beforeEach(() => fixture.deliverFile(SMALL_FILE));

describe('a file that is not downloaded', () => {
  beforeEach(() => fixture.deliverFile(LARGE_FILE));

  test('does not count as storage use', async () => {
    expect(await measureStorageUsage(fixture.bob.context)).toEqual([
      { conversationId: fixture.alice.userId, fileCount: 1, sizeBytes: SMALL_FILE.length },
    ]);
  });

  test('is not among the shared media', async () => {
    const { alice, bob } = fixture;
    expect(await listSharedMedia(bob.context.database, alice.userId, ['document'])).toHaveLength(1);
  });
});

test('clearing media keeps a file that is still to be delivered', async () => {
  const { simulation, alice, bob } = fixture;
  bob.setOnline(false);
  const undelivered = await fixture.deliverFile(LARGE_FILE);
  expect(await clearMedia(alice.context)).toBe(SMALL_FILE.length);
  await simulation.advanceTime();
  expect(alice.adapters.files.listFiles()).toEqual([`${undelivered.id}.bin`]);
});

/** Leaves about half of LARGE_FILE as the only media on Bob's phone. */
async function cancelDownloadHalfway() {
  const { simulation, bob } = fixture;
  await clearMedia(bob.context);
  await fixture.deliverFile(LARGE_FILE);
  await fixture.tapDownload();
  await fixture.advanceUntilHalfway('downloadedBytes');
  await cancelDownload(bob.context, (await fixture.getReceivedAttachment()).messageId);
  await simulation.advanceTime();
}

test('the received part of a cancelled download counts as storage use', async () => {
  const { alice, bob } = fixture;
  await cancelDownloadHalfway();
  const { files } = bob.adapters;
  const fileSizes = await Promise.all(files.listFiles().map((path) => files.getSize(path)));
  const sizeBytes = fileSizes.reduce((total, size) => total + size);
  expect(await measureStorageUsage(bob.context)).toEqual([
    { conversationId: alice.userId, fileCount: 1, sizeBytes },
  ]);
});

describe('clearing media after a cancelled download', () => {
  beforeEach(async () => {
    await cancelDownloadHalfway();
    await clearMedia(fixture.bob.context);
    await fixture.simulation.advanceTime();
  });

  test('erases the received part', () => {
    expect(fixture.bob.adapters.files.listFiles()).toEqual([]);
  });

  test('leaves the file downloadable', async () => {
    await fixture.tapDownload();
    await fixture.simulation.advanceTime();
    expect(await fixture.hasReceivedFile(LARGE_FILE)).toBe(true);
  });
});

test('a forwarded file outlives the original message', async () => {
  const { simulation, alice, bob } = fixture;
  const carol = await simulation.createPhone('Carol');
  await exchangeText(simulation, carol, bob, 'Hello');
  const original = (await bob.listMessages(alice.userId)).at(-1);
  await forwardAttachment(bob.context, original, carol.userId);
  await deleteMessageLocally(bob.context, original.id);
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
