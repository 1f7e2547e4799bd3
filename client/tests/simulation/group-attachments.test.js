import { setUpGroup } from './group-phones';
import { DAY_MS } from '../../src/constants/time';
import { getAttachment } from '../../src/db/attachments';
import { listMessageDeliveries } from '../../src/db/deliveries';
import { getBlobSize } from '../../src/media/chunks';
import { sendAttachment } from '../../src/media/send-attachment';
import { retryMessage, sendMessage } from '../../src/messaging/outgoing-messages';

const FILE_BYTES = Uint8Array.from({ length: 5000 }, (_, index) => index);
const BLOB_SIZE = getBlobSize({ sizeBytes: FILE_BYTES.length });

const fixture = setUpGroup();

async function sendDocument() {
  const { simulation, alice, groupId } = fixture;
  const message = await sendAttachment(alice.context, groupId, {
    kind: 'document',
    details: { fileName: 'route.pdf' },
    mime: 'application/pdf',
    bytes: FILE_BYTES,
  });
  await simulation.advanceTime();
  return message;
}

async function readLatestFile(phone) {
  const message = (await phone.listMessages(fixture.groupId)).at(-1);
  const { localPath, sizeBytes } = await getAttachment(phone.context.database, message.id);
  return new Uint8Array(await phone.adapters.files.readBytes(localPath, 0, sizeBytes));
}

// Files download automatically in a group in which the user has written.
beforeEach(async () => {
  await fixture.postText(fixture.ben, 'Hi');
  await fixture.postText(fixture.chloe, 'Hi');
});

test('an attachment is uploaded once, and deleted when every member has it', async () => {
  const { simulation, ben, chloe } = fixture;
  await sendDocument();
  expect(await readLatestFile(ben)).toEqual(FILE_BYTES);
  expect(await readLatestFile(chloe)).toEqual(FILE_BYTES);
  expect(simulation.server.blobs.uploadedBytes).toBe(BLOB_SIZE);
  expect(simulation.server.blobs.entries.size).toBe(0);
});

test('a sticker reaches every member', async () => {
  const { simulation, alice, ben, chloe, groupId } = fixture;
  const sticker = { kind: 'sticker', details: { name: 'party' } };
  await sendMessage(alice.context, groupId, sticker);
  await simulation.advanceTime();
  for (const phone of [ben, chloe]) {
    expect((await phone.listMessages(groupId)).at(-1)).toMatchObject(sticker);
  }
});

describe('when one member stays offline for 30 days', () => {
  let message;

  beforeEach(async () => {
    fixture.chloe.setOnline(false);
    message = await sendDocument();
    await fixture.simulation.advanceTime(30 * DAY_MS);
  });

  test('the attachment is uploaded once, and only their copy fails', async () => {
    const { simulation, alice, groupId } = fixture;
    expect(simulation.server.blobs.uploadedBytes).toBe(BLOB_SIZE);
    expect(await alice.listStatuses(groupId)).toEqual(['delivered']);
    expect(await listMessageDeliveries(alice.context.database, message.id)).toMatchObject([
      { status: 'delivered' },
      { status: 'failed', failureReason: 'attachmentExpired' },
    ]);
  });

  test('Retry for that member delivers the file', async () => {
    const { alice, chloe } = fixture;
    await retryMessage(alice.context, message.id, chloe.userId);
    await fixture.connectPhones(chloe);
    expect(await readLatestFile(chloe)).toEqual(FILE_BYTES);
  });
});
