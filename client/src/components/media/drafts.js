// A source is `{ uri, type, mimeType?, fileName? }` from the camera or the gallery. Its draft is
// `{ source, kind, picture, thumbHash, variants }`, with one variant per quality level.
import { runWithImage, runWithScaledImage, saveAsWebp } from './image-encoding';
import { MAX_VIDEO_SECONDS } from '../../media/constants';
import { MediaError } from '../../media/errors';
import { isTooElongated, QUALITY_LEVELS } from '../../media/quality';
import { encodeVideo, getMaxVideoBytes } from '../../media/video';
import { sanitizeFileName } from '../../utils/file-name';

const THUMB_HASH_SOURCE_SIDE = 100;
const QUALITIES = Object.keys(QUALITY_LEVELS);

async function createThumbHash({ mediaCodec, temporaryFiles }, image) {
  const { uri } = await runWithScaledImage(image, THUMB_HASH_SOURCE_SIDE, saveAsWebp);
  const thumbHash = await mediaCodec.createThumbHash(uri);
  await temporaryFiles.deleteFile(uri);
  return thumbHash;
}

/** Returns what the photo loses by being encoded: 'animation', 'detail' or null. */
function getEncodingLoss(source, image) {
  if (source.mimeType === 'image/gif') return 'animation';
  return isTooElongated(image) ? 'detail' : null;
}

async function saveVariant({ temporaryFiles }, image) {
  const file = await saveAsWebp(image);
  return { ...file, sizeBytes: await temporaryFiles.getSize(file.uri) };
}

/** Scales each size from the next larger one, so that the full-size `image` is read only once. */
function encodePhoto(adapters, image) {
  return runWithScaledImage(image, QUALITY_LEVELS.normal.photoLongSide, (normalImage) =>
    runWithScaledImage(normalImage, QUALITY_LEVELS.dataSaver.photoLongSide, async (smallImage) => ({
      variants: {
        dataSaver: await saveVariant(adapters, smallImage),
        normal: await saveVariant(adapters, normalImage),
      },
      thumbHash: await createThumbHash(adapters, smallImage),
    })),
  );
}

function preparePhoto(adapters, source) {
  return runWithImage(source.uri, async (image) => {
    const { variants, thumbHash } = await encodePhoto(adapters, image);
    return {
      kind: 'image',
      variants,
      picture: variants.dataSaver,
      thumbHash,
      encodingLoss: getEncodingLoss(source, image),
    };
  });
}

/** A video is slow to encode, so its variants hold only a size limit until it is sent. */
async function prepareVideo(adapters, { uri }) {
  const video = { uri, ...(await adapters.mediaCodec.readVideoMetadata(uri)) };
  if (Math.round(video.durationSec) > MAX_VIDEO_SECONDS) throw new MediaError('video_too_long');
  const posterUri = await adapters.mediaCodec.createVideoPoster(uri);
  const createVariant = (quality) => ({ sizeBytes: getMaxVideoBytes(video.durationSec, quality) });
  return runWithImage(posterUri, async (image) => ({
    kind: 'video',
    video,
    variants: Object.fromEntries(QUALITIES.map((quality) => [quality, createVariant(quality)])),
    picture: { uri: posterUri, width: image.width, height: image.height },
    thumbHash: await createThumbHash(adapters, image),
  }));
}

/** Resolves to the draft of `source`, or to `{ source, error }` if it cannot be sent. */
export async function prepareDraft(adapters, source) {
  try {
    const sourceBytes = await adapters.temporaryFiles.getSize(source.uri);
    if (sourceBytes === 0) throw new MediaError('file_empty');
    const prepareMedia = source.type === 'video' ? prepareVideo : preparePhoto;
    return { source, sourceBytes, ...(await prepareMedia(adapters, source)) };
  } catch (cause) {
    const isExplained = cause instanceof MediaError;
    return { source, error: isExplained ? cause : new MediaError('media_unreadable', { cause }) };
  }
}

export async function deleteDraftFiles({ temporaryFiles }, { source, picture, variants = {} }) {
  for (const file of [source, picture, ...Object.values(variants)]) {
    if (file?.uri) await temporaryFiles.deleteFile(file.uri);
  }
}

/** Returns the `content` for sendAttachment that sends `source` unchanged. */
export function createDocumentContent({ uri, mimeType, fileName }) {
  const details = { fileName: sanitizeFileName(fileName ?? uri.split('/').at(-1)) };
  return { kind: 'document', uri, mime: mimeType, details };
}

/** Resolves to the `content` for sendAttachment. `options` are those of encodeVideo. */
export async function createMediaContent(adapters, draft, quality, options) {
  const { kind, thumbHash, variants, video } = draft;
  if (kind === 'image') {
    const { uri, width, height } = variants[quality];
    return { kind, uri, mime: 'image/webp', details: { width, height, thumbHash } };
  }
  const { width, height } = draft.picture;
  return {
    kind,
    bytes: await encodeVideo(adapters, video, quality, options),
    mime: 'video/mp4',
    details: { width, height, thumbHash, durationSec: Math.round(video.durationSec) },
  };
}
