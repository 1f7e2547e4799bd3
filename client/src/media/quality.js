/** The choices of the preview. A video's bitrate includes its audio and container. */
export const QUALITY_LEVELS = {
  dataSaver: { photoLongSide: 1280, videoShortSide: 480, bitsPerSecond: 500_000 },
  normal: { photoLongSide: 1920, videoShortSide: 720, bitsPerSecond: 1_600_000 },
};

export const PHOTO_WEBP_QUALITY = 0.7;

/** The mean sizes of the photos in the media benchmark. */
export const TYPICAL_PHOTO_BYTES = { dataSaver: 83_000, normal: 159_000 };

const MIN_LEGIBLE_SHORT_SIDE = 480;

export function getDefaultQuality(settings) {
  return settings.dataSaver ? 'dataSaver' : 'normal';
}

/** Scales `{ width, height }` down to `longSide`, never up, and never to 0. */
export function fitDimensions({ width, height }, longSide) {
  const scale = Math.min(1, longSide / Math.max(width, height));
  const scaleSide = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Whether scaling makes the picture illegibly narrow, as with a panorama or a long screenshot. */
export function isTooElongated(dimensions) {
  const { width, height } = fitDimensions(dimensions, QUALITY_LEVELS.dataSaver.photoLongSide);
  const isScaled = width < dimensions.width || height < dimensions.height;
  return isScaled && Math.min(width, height) < MIN_LEGIBLE_SHORT_SIDE;
}
