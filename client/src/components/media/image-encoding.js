import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitDimensions, PHOTO_WEBP_QUALITY } from '../../media/quality';

/**
 * Decodes `source`, a URI or an image, and resolves to the result of `operation(image)`. Decoding
 * applies the EXIF orientation. `transform` can add steps to the manipulator's context.
 */
export async function runWithImage(source, operation, transform = (context) => context) {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    image = await transform(context).renderAsync();
    return await operation(image);
  } finally {
    // A decoded photo holds tens of megabytes.
    image?.release();
    context.release();
  }
}

/** Only pixels are encoded, so the file has no EXIF or location data. */
export function saveAsWebp(image, options) {
  return image.saveAsync({ format: SaveFormat.WEBP, compress: PHOTO_WEBP_QUALITY, ...options });
}

/** Resolves to `{ uri, width, height }` of a temporary WebP file that fits `longSide`. */
export function saveScaledImage(image, longSide) {
  return runWithImage(image, saveAsWebp, (context) =>
    // Android's bilinear filter aliases in one large step, and the noise costs bytes.
    context.resize(fitDimensions(image, 2 * longSide)).resize(fitDimensions(image, longSide)),
  );
}
