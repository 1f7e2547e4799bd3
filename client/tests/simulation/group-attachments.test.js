import { randomBytes } from 'node:crypto';

import { setUpGroup } from './group-phones';
import {
  getLatestAttachment,
  readLatestFile,
  sendDocument,
} from '../../../dev/testing/attachments';
import { DAY_MS } from '../../src/constants/time';
import { listMessageDeliveries } from '../../src/db/deliveries';
import { getBlobSize } from '../../src/media/chunks';
import { cancelUpload } from '../../src/media/upload';
import { removeMember } from '../../src/messaging/groups/actions';
import { retryMessage, sendMessage } from '../../src/messaging/outgoing-messages';

const FILE_BYTES = randomBytes(5000);
const BLOB_SIZE = getBlobSize({ sizeBytes: FILE_BYTES.length });

const fixture = setUpGroup();

const queueDocument = () => sendDocument(fixture.alice, fixture.groupId, { bytes: FILE_BYTES });

async function postDocument() {
  const message = await queueDocument();
  await fixture.simulation.advanceTime();
  return message;
}

// Files download automatically in a group in which the user has written.
beforeEach(async () => {
  await fixture.postText(fixture.ben, 'Hi');
  await fixture.postText(fixture.chloe, 'Hi');
});

test('an attachment reaches every member from one upload', async () => {
  const { simulation, ben, chloe, groupId } = fixture;
  await postDocument();
  for (const phone of [ben, chloe])
    expect(await readLatestFile(phone, groupId)).toEqual(FILE_BYTES);
  expect(simulation.server.blobs.uploadedBytes).toBe(BLOB_SIZE);
});

test('a blob is deleted when every member has its file', async () => {
  await postDocument();
  expect(fixture.simulation.server.blobs).toMatchObject({
    uploadedBytes: BLOB_SIZE,
    entries: new Map(),
  });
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
    message = await postDocument();
    await fixture.simulation.advanceTime(30 * DAY_MS);
  });

  test('the others receive the attachment from one upload', async () => {
    const { simulation, ben, groupId } = fixture;
    await fixture.connectPhones(fixture.chloe);
    expect(await readLatestFile(ben, groupId)).toEqual(FILE_BYTES);
    expect(simulation.server.blobs.uploadedBytes).toBe(BLOB_SIZE);
  });

  test('only their copy fails', async () => {
    const { alice, groupId } = fixture;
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
    expect(await readLatestFile(chloe, fixture.groupId)).toEqual(FILE_BYTES);
  });
});

test('a member who is removed before the upload completes gets no key', async () => {
  const { simulation, alice, ben, chloe, groupId } = fixture;
  const message = await queueDocument();
  await cancelUpload(alice.context, message.id);
  await fixture.runAction(alice, removeMember, chloe.userId);
  await retryMessage(alice.context, message.id);
  await simulation.advanceTime();
  expect(await getLatestAttachment(ben, groupId)).not.toBeNull();
  expect(await getLatestAttachment(chloe, groupId)).toBeNull();
});
