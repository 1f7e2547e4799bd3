import { encodeVideo, getPosterUri } from './video';
import { MemoryFileStorage } from '../../../dev/headless/file-storage';

const VIDEO = { uri: 'source', width: 1080, height: 1920, durationSec: 10 };

/** Encodes with a stand-in whose output has the requested bitrate plus `audioBitsPerSecond`. */
async function encodeWithAudio(audioBitsPerSecond) {
  const requests = [];
  const countBytes = ({ videoBitsPerSecond }) =>
    Math.ceil(((videoBitsPerSecond + audioBitsPerSecond) * VIDEO.durationSec) / 8);
  const adapters = {
    mediaCodec: { transcodeVideo: (uri, settings) => requests.push(settings) },
    temporaryFiles: {
      readBytes: () => new Uint8Array(countBytes(requests.at(-1))),
      deleteFile() {},
    },
  };
  const { signal } = new AbortController();
  const bytes = await encodeVideo(adapters, VIDEO, 'dataSaver', { signal });
  return { requests, bitsPerSecond: (bytes.length * 8) / VIDEO.durationSec };
}

test('Data saver requests a short side of at most 480 pixels', async () => {
  expect((await encodeWithAudio(128_000)).requests).toMatchObject([{ longSide: 853 }]);
});

test('a video whose audio exceeds the estimate is encoded again within 500 kbps', async () => {
  const { requests, bitsPerSecond } = await encodeWithAudio(256_000);
  expect(requests).toHaveLength(2);
  expect(bitsPerSecond).toBeLessThanOrEqual(500_000);
});

test('a video that cannot meet the limit is refused', async () => {
  await expect(encodeWithAudio(1_400_000)).rejects.toThrow('video_too_large');
});

test('a video that is erased while its first frame is decoded leaves no poster', async () => {
  const files = new MemoryFileStorage();
  await files.writeBytes('clip.mp4', 0, new Uint8Array(8));
  async function createVideoPoster() {
    await files.deleteFile('clip.mp4');
    await files.writeBytes('frame', 0, new Uint8Array(8));
    return 'frame';
  }
  const adapters = { files, temporaryFiles: files, mediaCodec: { createVideoPoster } };
  await getPosterUri(adapters, 'clip.mp4');
  expect(files.listFiles()).toEqual([]);
});
