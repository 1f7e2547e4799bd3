import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitDimensions, PHOTO_WEBP_QUALITY } from '../../media/quality';

// Android's bilinear filter aliases in a larger step, and the noise costs bytes.
const MAX_STEP_RATIO = 2.25;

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

/** As runWithImage, for a copy of the decoded `image` that fits `longSide`. */
export function runWithScaledImage(image, longSide, operation) {
  const needsTwoSteps = Math.max(image.width, image.height) > MAX_STEP_RATIO * longSide;
  return runWithImage(image, operation, (context) => {
    if (needsTwoSteps) context.resize(fitDimensions(image, 2 * longSide));
    return context.resize(fitDimensions(image, longSide));
  });
}
