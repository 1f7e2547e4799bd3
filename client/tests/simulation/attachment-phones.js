import { randomBytes } from 'node:crypto';

import { advanceUntil, exchangeText, setUpTwoPhones } from './two-phones';
import {
  getLatestAttachment,
  readLatestFile,
  sendDocument,
} from '../../../dev/testing/attachments';
import { requestDownload } from '../../src/media/download';

export const LARGE_FILE = randomBytes(1_500_000);
export const SMALL_FILE = randomBytes(200_000);

/** Returns the fixture of setUpTwoPhones, with steps for files that Alice sends to Bob. */
export function setUpAttachmentPhones() {
  const fixture = setUpTwoPhones();
  // Bob writes first, so that Alice is no stranger to him.
  beforeEach(() => exchangeText(fixture.simulation, fixture.bob, fixture.alice, 'Hello'));

  const getBlobs = () => fixture.simulation.server.blobs;
  const queueFile = (bytes) => sendDocument(fixture.alice, fixture.bob.userId, { bytes });
  const getReceivedAttachment = () => getLatestAttachment(fixture.bob, fixture.alice.userId);

  return Object.assign(fixture, {
    getBlobs,
    queueFile,
    getReceivedAttachment,

    async deliverFile(bytes) {
      const message = await queueFile(bytes);
      await fixture.simulation.advanceTime();
      return message;
    },

    async tapDownload() {
      await requestDownload(fixture.bob.context, (await getReceivedAttachment()).messageId);
    },

    /** `counter` is 'uploadedBytes' or 'downloadedBytes'. */
    advanceUntilHalfway: (counter, bytes = LARGE_FILE) =>
      advanceUntil(fixture.simulation, () => getBlobs()[counter] > bytes.length / 2),

    getSentMessage: async () => (await fixture.alice.listMessages(fixture.bob.userId)).at(-1),

    async hasReceivedFile(bytes) {
      return (await readLatestFile(fixture.bob, fixture.alice.userId))?.equals(bytes) ?? false;
    },
  });
}
