import { LARGE_FILE, setUpAttachmentPhones, SMALL_FILE } from './attachment-phones';
import { changeSettings } from './background-phones';
import { CELLULAR, WIFI } from './usage';
import { DAY_MS } from '../../src/constants/time';
import { updateAttachment } from '../../src/db/attachments';
import { ENCRYPTED_CHUNK_BYTES, getBlobSize } from '../../src/media/chunks';
import { cancelDownload } from '../../src/media/download';

const HOTSPOT = { ...WIFI, isExpensive: true };

const fixture = setUpAttachmentPhones();

async function expectDownloadState(downloadState) {
  await fixture.simulation.advanceTime();
  expect(await fixture.getReceivedAttachment()).toMatchObject({ downloadState });
}

describe('auto-download', () => {
  test.each([
    ['200 KB on Wi-Fi', WIFI, {}, SMALL_FILE, 'done'],
    ['100 KB on mobile data', CELLULAR, {}, SMALL_FILE.subarray(100_000), 'done'],
    ['200 KB on mobile data', CELLULAR, {}, SMALL_FILE, 'none'],
    ['200 KB on a metered hotspot', HOTSPOT, {}, SMALL_FILE, 'none'],
    [
      '200 KB on Wi-Fi that is set as metered',
      WIFI,
      { treatWifiAsMetered: true },
      SMALL_FILE,
      'none',
    ],
    ['200 KB with the Wi-Fi rule off', WIFI, { autoDownloadWifi: false }, SMALL_FILE, 'none'],
    ['1.5 MB under Data saver', WIFI, { autoDownloadWifiMaxBytes: null }, LARGE_FILE, 'none'],
    [
      '1.5 MB without Data saver',
      WIFI,
      { autoDownloadWifiMaxBytes: null, dataSaver: false },
      LARGE_FILE,
      'done',
    ],
  ])('of %s', async (description, network, settings, bytes, expectedState) => {
    Object.assign(fixture.bob.settings, settings);
    fixture.bob.adapters.network.setValue(network);
    await fixture.deliverFile(bytes);
    await expectDownloadState(expectedState);
  });

  test('waits for an answer on Wi-Fi of unknown cost', async () => {
    const { adapters, context } = fixture.bob;
    adapters.network.setValue({ ...WIFI, isCostUnknown: true });
    await fixture.deliverFile(SMALL_FILE);
    expect([context.transfers.needsWifiChoice, fixture.getBlobs().downloadedBytes]).toEqual([
      true,
      0,
    ]);
    changeSettings(fixture.bob, { treatWifiAsMetered: false });
    await expectDownloadState('done');
  });

  test('stops when Wi-Fi changes to mobile data, and continues on Wi-Fi', async () => {
    const bytes = LARGE_FILE.subarray(0, 1_000_000);
    await fixture.queueFile(bytes);
    await fixture.advanceUntilHalfway('downloadedBytes', bytes);
    fixture.bob.adapters.network.setValue(CELLULAR);
    await expectDownloadState('none');
    fixture.bob.adapters.network.setValue(WIFI);
    await expectDownloadState('done');
  });
});

describe('a file that waits for a tap', () => {
  let blob;

  beforeEach(async () => {
    await fixture.deliverFile(LARGE_FILE);
    [blob] = fixture.getBlobs().entries.values();
  });

  describe('when the app closes halfway', () => {
    beforeEach(async () => {
      await fixture.tapDownload();
      await fixture.advanceUntilHalfway('downloadedBytes');
      await fixture.bob.close();
      await fixture.simulation.advanceTime();
      await fixture.bob.open();
    });

    test('does not count as fetched', () => {
      expect(blob.recipientIds.size).toBe(1);
    });

    test('resumes', async () => {
      await expectDownloadState('done');
      const repeatedBytes =
        fixture.getBlobs().downloadedBytes - getBlobSize({ sizeBytes: LARGE_FILE.length });
      expect(repeatedBytes).toBeLessThanOrEqual(ENCRYPTED_CHUNK_BYTES);
      expect(await fixture.hasReceivedFile(LARGE_FILE)).toBe(true);
    });
  });

  test('stays cancelled until the next tap', async () => {
    await fixture.tapDownload();
    await fixture.advanceUntilHalfway('downloadedBytes');
    await cancelDownload(fixture.bob.context, (await fixture.getReceivedAttachment()).messageId);
    await expectDownloadState('cancelled');
    await fixture.tapDownload();
    await expectDownloadState('done');
  });

  test('fails on a corrupted chunk without storing it, and succeeds on Retry', async () => {
    blob.bytes[100] ^= 1;
    await fixture.tapDownload();
    await expectDownloadState('failed');
    expect(fixture.bob.adapters.files.listFiles()).toEqual([]);
    blob.bytes[100] ^= 1;
    await fixture.tapDownload();
    await expectDownloadState('done');
  });

  test('fails if one chunk is replaced with another', async () => {
    blob.bytes.copyWithin(0, ENCRYPTED_CHUNK_BYTES, 2 * ENCRYPTED_CHUNK_BYTES);
    await fixture.tapDownload();
    await expectDownloadState('failed');
  });

  test('fails, unconfirmed, if its hash differs from the message’s', async () => {
    const { messageId } = await fixture.getReceivedAttachment();
    await updateAttachment(fixture.bob.context.database, messageId, { sha256: new Uint8Array(32) });
    await fixture.tapDownload();
    await expectDownloadState('failed');
    expect(blob.recipientIds.size).toBe(1);
  });

  test('is expired after 8 days', async () => {
    await fixture.simulation.advanceTime(8 * DAY_MS);
    await fixture.tapDownload();
    await expectDownloadState('expired');
  });
});
