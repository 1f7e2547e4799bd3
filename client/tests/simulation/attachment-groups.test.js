import { SMALL_FILE } from './attachment-phones';
import { setUpGroup } from './group-phones';
import {
  getLatestAttachment,
  readLatestFile,
  sendDocument,
} from '../../../dev/testing/attachments';
import { DAY_MS } from '../../src/constants/time';
import { getBlobSize } from '../../src/media/chunks';
import { cancelUpload } from '../../src/media/upload';
import { removeMember } from '../../src/messaging/groups/actions';
import { retryMessage } from '../../src/messaging/outgoing-messages';

const fixture = setUpGroup();

describe('when a member stays offline for 30 days', () => {
  let message;

  beforeEach(async () => {
    const { simulation, alice, ben, chloe, groupId } = fixture;
    for (const phone of [ben, chloe]) await fixture.postText(phone, 'Hello');
    chloe.setOnline(false);
    message = await sendDocument(alice, groupId, { bytes: SMALL_FILE });
    await simulation.advanceTime(30 * DAY_MS);
    await fixture.connectPhones(chloe);
  });

  test('the attachment is uploaded once, and the others receive it', async () => {
    const { simulation, alice, ben, groupId } = fixture;
    expect(simulation.server.blobs.uploadedBytes).toBe(getBlobSize(message.details));
    expect((await readLatestFile(ben, groupId)).equals(SMALL_FILE)).toBe(true);
    expect(await alice.listStatuses(groupId)).toEqual(['delivered']);
  });

  test('Retry for that member uploads it again', async () => {
    const { simulation, alice, chloe, groupId } = fixture;
    await retryMessage(alice.context, message.id, chloe.userId);
    await simulation.advanceTime();
    expect((await readLatestFile(chloe, groupId))?.equals(SMALL_FILE)).toBe(true);
  });
});

test('a member who is removed before the upload completes gets no key', async () => {
  const { simulation, alice, ben, chloe, groupId } = fixture;
  const message = await sendDocument(alice, groupId, { bytes: SMALL_FILE });
  await cancelUpload(alice.context, message.id);
  await fixture.runAction(alice, removeMember, chloe.userId);
  await retryMessage(alice.context, message.id);
  await simulation.advanceTime();
  expect(await getLatestAttachment(ben, groupId)).not.toBeNull();
  expect(await getLatestAttachment(chloe, groupId)).toBeNull();
});
