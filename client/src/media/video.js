import { MediaError } from './errors';
import { DERIVED_FILE_SUFFIXES } from './file-types';
import { eraseMp4Metadata } from './mp4-metadata';
import { QUALITY_LEVELS } from './quality';
import { KeyedQueue } from '../utils/keyed-queue';

// iOS encodes audio at this rate. Android copies the source's audio, whatever its rate.
const EXPECTED_AUDIO_BITS_PER_SECOND = 128_000;
const BITRATE_MARGIN = 0.9;
const MIN_VIDEO_BITS_PER_SECOND = 60_000;
const MAX_ENCODE_ATTEMPTS = 3;
// The first key frame and the headers alone exceed the budget of a shorter clip.
const MIN_BUDGET_SECONDS = 2;

const posterQueue = new KeyedQueue();

export function getMaxVideoBytes(durationSec, quality) {
  return (Math.max(durationSec, MIN_BUDGET_SECONDS) * QUALITY_LEVELS[quality].bitsPerSecond) / 8;
}

function getScaledLongSide({ width, height }, shortSide) {
  return Math.floor(Math.max(width, height) * Math.min(1, shortSide / Math.min(width, height)));
}

/**
 * Resolves to the bytes of an MP4 without metadata, within the limits of `quality`. An encoder
 * treats its bitrate as a hint, so an oversized result is encoded again at a lower one.
 * @param video `{ uri, width, height, durationSec }`
 * @param options `{ signal, onProgress }`
 */
export async function encodeVideo({ mediaCodec, temporaryFiles }, video, quality, options) {
  const { videoShortSide, bitsPerSecond } = QUALITY_LEVELS[quality];
  const longSide = getScaledLongSide(video, videoShortSide);
  let availableBitrate = bitsPerSecond - EXPECTED_AUDIO_BITS_PER_SECOND;
  for (let attempt = 0; attempt < MAX_ENCODE_ATTEMPTS && !options.signal.aborted; attempt += 1) {
    const videoBitsPerSecond = Math.max(
      Math.floor(availableBitrate * BITRATE_MARGIN),
      MIN_VIDEO_BITS_PER_SECOND,
    );
    const settings = { ...options, longSide, videoBitsPerSecond };
    const uri = await mediaCodec.transcodeVideo(video.uri, settings);
    const bytes = await temporaryFiles.readBytes(uri);
    await temporaryFiles.deleteFile(uri);
    const excessBytes = bytes.length - getMaxVideoBytes(video.durationSec, quality);
    if (excessBytes <= 0) {
      eraseMp4Metadata(bytes);
      return bytes;
    }
    availableBitrate = videoBitsPerSecond - (excessBytes * 8) / video.durationSec;
  }
  throw new MediaError('video_too_large');
}

/** Resolves to the URI of a stored video's first frame, or to null if it cannot be decoded. */
export function getPosterUri({ files, mediaCodec, temporaryFiles }, localPath) {
  const posterPath = localPath + DERIVED_FILE_SUFFIXES.poster;
  return posterQueue.runTask(localPath, async () => {
    if ((await files.getSize(posterPath)) === 0) {
      const videoUri = await files.getUri(localPath);
      const frameUri = await mediaCodec.createVideoPoster(videoUri).catch(() => null);
      if (!frameUri) return null;
      await files.importFile(frameUri, posterPath);
      await temporaryFiles.deleteFile(frameUri);
    }
    if ((await files.getSize(localPath)) > 0) return files.getUri(posterPath);
    // The video was erased meanwhile, so nothing else would erase its poster.
    await files.deleteFile(posterPath);
    return null;
  });
}
