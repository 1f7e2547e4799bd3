import { LARGE_FILE, setUpAttachmentPhones, SMALL_FILE } from './attachment-phones';
import { exchangeText } from './two-phones';
import { DAY_MS, HOUR_MS } from '../../src/constants/time';
import { getMessage } from '../../src/db/messages';
import { CHUNK_BYTES } from '../../src/media/constants';
import { cancelUpload } from '../../src/media/upload';
import { retryMessage } from '../../src/messaging/outgoing-messages';

const fixture = setUpAttachmentPhones();

test('a file arrives intact', async () => {
  await fixture.deliverFile(SMALL_FILE);
  expect(await fixture.hasReceivedFile(SMALL_FILE)).toBe(true);
});

test('the confirmation of a delivered file deletes its blob', async () => {
  await fixture.deliverFile(SMALL_FILE);
  expect(await fixture.getSentMessage()).toMatchObject({ status: 'delivered' });
  expect(fixture.getBlobs().entries.size).toBe(0);
});

test.each([1, CHUNK_BYTES, CHUNK_BYTES + 1])('a file of %i bytes arrives intact', async (size) => {
  await fixture.deliverFile(LARGE_FILE.subarray(0, size));
  expect(await fixture.hasReceivedFile(LARGE_FILE.subarray(0, size))).toBe(true);
});

test('an empty file is refused and leaves nothing behind', async () => {
  await expect(fixture.queueFile(new Uint8Array(0))).rejects.toThrow('file_empty');
  expect(fixture.alice.adapters.files.listFiles()).toEqual([]);
});

test('a large upload delays neither a text nor a small file', async () => {
  const { simulation, alice, bob } = fixture;
  await fixture.queueFile(LARGE_FILE);
  await fixture.queueFile(SMALL_FILE);
  await alice.sendText(bob.userId, 'On its way');
  await simulation.advanceTime();
  const received = (await bob.listMessages(alice.userId)).slice(1);
  expect(received.map(({ body, details }) => body ?? details.sizeBytes)).toEqual([
    'On its way',
    SMALL_FILE.length,
    LARGE_FILE.length,
  ]);
});

describe('halfway through an upload', () => {
  let message;

  beforeEach(async () => {
    message = await fixture.queueFile(LARGE_FILE);
    await fixture.advanceUntilHalfway('uploadedBytes');
  });

  async function expectResumedDelivery() {
    await fixture.simulation.advanceTime(HOUR_MS);
    expect(await fixture.getSentMessage()).toMatchObject({ status: 'delivered' });
    expect(fixture.getBlobs().uploadedBytes).toBeLessThan(LARGE_FILE.length + CHUNK_BYTES);
  }

  test('a dropped link keeps the message queued, and the upload resumes', async () => {
    fixture.alice.setOnline(false);
    await fixture.simulation.advanceTime(DAY_MS);
    expect(await fixture.getSentMessage()).toMatchObject({ status: 'queued' });
    fixture.alice.setOnline(true);
    await expectResumedDelivery();
  });

  test('a restart resumes it', async () => {
    await fixture.alice.restart();
    await expectResumedDelivery();
  });

  test('Cancel fails the message, and Retry resumes it', async () => {
    await cancelUpload(fixture.alice.context, message.id);
    await fixture.simulation.advanceTime();
    expect(await fixture.getSentMessage()).toMatchObject({ failureReason: 'uploadCancelled' });
    await retryMessage(fixture.alice.context, message.id);
    await expectResumedDelivery();
  });

  test('a full server disk is reported, and the upload resumes by itself', async () => {
    fixture.getBlobs().uploadRefusal = { code: 'server_storage_full', status: 507 };
    await fixture.simulation.advanceTime();
    expect(fixture.alice.context.transfers.getStatus(message.id).errorCode).toBe(
      'server_storage_full',
    );
    fixture.getBlobs().uploadRefusal = null;
    await expectResumedDelivery();
  });

  test('a key change fails the message, and only Retry sends it to the new key', async () => {
    const { simulation, alice, bob } = fixture;
    fixture.getBlobs().uploadRefusal = { code: 'network' };
    const newPhone = await simulation.createPhone('Bob', bob.phoneE164);
    await exchangeText(simulation, newPhone, alice, 'New phone');
    fixture.getBlobs().uploadRefusal = null;
    await simulation.advanceTime(HOUR_MS);
    expect((await getMessage(alice.context.database, message.id)).failureReason).toBe('keyChanged');
    await retryMessage(alice.context, message.id);
    await simulation.advanceTime();
    expect((await getMessage(alice.context.database, message.id)).status).toBe('delivered');
  });

  test('an upload that the server has deleted as abandoned starts again', async () => {
    fixture.alice.setOnline(false);
    await fixture.simulation.advanceTime(3 * DAY_MS);
    fixture.alice.setOnline(true);
    await fixture.simulation.advanceTime();
    await fixture.tapDownload();
    await fixture.simulation.advanceTime();
    expect(await fixture.hasReceivedFile(LARGE_FILE)).toBe(true);
  });

  test.each(['messages', 'conversations'])(
    'a deletion from %s sends no more bytes and erases the file',
    async (table) => {
      const { simulation, alice } = fixture;
      const putSpy = jest.spyOn(alice.context.http, 'put');
      await alice.context.database.run(`DELETE FROM ${table}`);
      await simulation.advanceTime();
      expect(putSpy).not.toHaveBeenCalled();
      expect(alice.adapters.files.listFiles()).toEqual([]);
      expect(await fixture.getReceivedAttachment()).toBeNull();
    },
  );
});

test('an exceeded quota fails the message with the reason', async () => {
  fixture.getBlobs().uploadRefusal = { code: 'blob_quota_exceeded', status: 413 };
  await fixture.deliverFile(SMALL_FILE);
  expect(await fixture.getSentMessage()).toMatchObject({
    status: 'failed',
    failureReason: 'quotaExceeded',
  });
});

test('a message delivered after 6 days carries the remaining lifetime, whatever the clocks say', async () => {
  const { simulation, alice, bob } = fixture;
  alice.clockOffsetMs = 365 * DAY_MS;
  bob.setOnline(false);
  await fixture.deliverFile(LARGE_FILE);
  await simulation.advanceTime(6 * DAY_MS);
  bob.setOnline(true);
  await simulation.advanceTime();
  const { expiresAt } = await fixture.getReceivedAttachment();
  expect((expiresAt - simulation.clock.now()) / DAY_MS).toBeCloseTo(1, 2);
});

test('a blob that expires in the outbox fails its message, and Retry uploads it again', async () => {
  const { simulation, alice, bob } = fixture;
  bob.setOnline(false);
  const message = await fixture.deliverFile(SMALL_FILE);
  await simulation.advanceTime(8 * DAY_MS);
  expect(await fixture.getSentMessage()).toMatchObject({ failureReason: 'attachmentExpired' });
  bob.setOnline(true);
  await retryMessage(alice.context, message.id);
  await simulation.advanceTime();
  expect(await fixture.hasReceivedFile(SMALL_FILE)).toBe(true);
});
