import { Image } from 'expo-image';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';

// The compressor returns a bare path, `file://path` or `file:///path`, by platform and function.
const convertToFileUri = (path) => `file:///${path.replace(/^(file:)?\/+/, '')}`;

/** The screen timeout, often 30 s, would end a recording, and on iOS fail a transcoding. */
async function runWithScreenOn(keepAwakeTag, operation) {
  try {
    // Awaiting the activation first would let an abort precede the operation's listener.
    const [result] = await Promise.all([operation(), activateKeepAwakeAsync(keepAwakeTag)]);
    return result;
  } finally {
    await deactivateKeepAwake(keepAwakeTag);
  }
}

export const mediaCodec = {
  /** Resolves to the base64 ThumbHash of an image of at most 100 × 100 pixels. */
  async createThumbHash(uri) {
    const thumbHash = await Image.generateThumbhashAsync(uri);
    // Android has cached the image on disk, where it would outlive its message.
    await Image.clearDiskCache();
    return thumbHash;
  },

  /** Resolves to `{ width, height, durationSec }`. The dimensions ignore the video's rotation. */
  async readVideoMetadata(uri) {
    const { width, height, duration } = await getVideoMetaData(uri);
    return { width, height, durationSec: duration };
  },

  /** Resolves to the URI of a temporary JPEG of the first frame. */
  async createVideoPoster(uri) {
    return convertToFileUri((await createVideoThumbnail(uri)).path);
  },

  /** Resolves to the URI of a temporary MP4. It keeps the source's location tags. */
  async transcodeVideo(uri, { longSide, videoBitsPerSecond, signal, onProgress }) {
    const options = {
      compressionMethod: 'manual',
      maxSize: longSide,
      bitrate: videoBitsPerSecond,
      progressDivider: 5,
      getCancellationId: (id) =>
        signal.addEventListener('abort', () => Video.cancelCompression(id)),
    };
    const outputPath = await runWithScreenOn('transcoding', () =>
      Video.compress(uri, options, onProgress),
    );
    return convertToFileUri(outputPath);
  },

  /** Records from the CameraView `camera` until `signal` aborts, and resolves to the URI. */
  async recordVideo(camera, { maxSeconds, signal }) {
    signal.addEventListener('abort', () => camera.stopRecording());
    const options = { maxDuration: maxSeconds, codec: 'avc1' };
    return (await runWithScreenOn('recording', () => camera.recordAsync(options))).uri;
  },
};
