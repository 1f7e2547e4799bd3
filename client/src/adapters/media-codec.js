import { Image } from 'expo-image';
import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';

// The compressor returns a bare path, `file://path` or `file:///path`, by platform and function.
const convertToFileUri = (path) => `file:///${path.replace(/^(file:)?\/+/, '')}`;

export const mediaCodec = {
  /** Resolves to the base64 ThumbHash of an image of at most 100 × 100 pixels. */
  createThumbHash: (uri) => Image.generateThumbhashAsync(uri),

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
    return convertToFileUri(await Video.compress(uri, options, onProgress));
  },

  /** Records from the CameraView `camera` until `signal` aborts, and resolves to the URI. */
  async recordVideo(camera, { maxSeconds, signal }) {
    signal.addEventListener('abort', () => camera.stopRecording());
    return (await camera.recordAsync({ maxDuration: maxSeconds, codec: 'avc1' })).uri;
  },
};
