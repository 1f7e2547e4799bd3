import { Image } from 'expo-image';
import { Video } from 'react-native-compressor';

import { mediaCodec } from '../../src/adapters/media-codec';

const mockKeepAwakeTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockKeepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag) => mockKeepAwakeTags.delete(tag),
}));

const VIDEO_URI = 'file:///cache/video.mp4';
const { signal } = new AbortController();

// Each function starts an operation whose native half settles as `nativePromise` does.
describe.each([
  [
    'a recording',
    (nativePromise) => {
      const camera = { recordAsync: async () => ({ uri: await nativePromise }) };
      return mediaCodec.recordVideo(camera, { maxSeconds: 60, signal });
    },
  ],
  [
    'a transcoding',
    (nativePromise) => {
      Video.compress.mockReturnValue(nativePromise);
      return mediaCodec.transcodeVideo(VIDEO_URI, { signal });
    },
  ],
])('%s', (_, startOperation) => {
  test('keeps the screen on while it runs', async () => {
    const operation = startOperation(Promise.resolve(VIDEO_URI));
    expect(mockKeepAwakeTags.size).toBe(1);
    await operation;
    expect(mockKeepAwakeTags.size).toBe(0);
  });

  test('releases the screen when it fails', async () => {
    const error = new Error('The encoder failed');
    await expect(startOperation(Promise.reject(error))).rejects.toBe(error);
    expect(mockKeepAwakeTags.size).toBe(0);
  });
});

test('createThumbHash leaves no copy of the image in the disk cache', async () => {
  const cachedUris = new Set();
  jest.spyOn(Image, 'generateThumbhashAsync').mockImplementation(async (uri) => {
    cachedUris.add(uri);
  });
  jest.spyOn(Image, 'clearDiskCache').mockImplementation(async () => cachedUris.clear());
  await mediaCodec.createThumbHash('file:///cache/photo.webp');
  expect([...cachedUris]).toEqual([]);
});
