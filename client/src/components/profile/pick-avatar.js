import { base64 } from '@scure/base';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { runWithImage, saveAsWebp } from '../media/image-encoding';

const AVATAR_SIZE = 160;

function saveCenterSquare(image) {
  const side = Math.min(image.width, image.height);
  const square = {
    originX: Math.floor((image.width - side) / 2),
    originY: Math.floor((image.height - side) / 2),
    width: side,
    height: side,
  };
  return runWithImage(
    image,
    (avatar) => saveAsWebp(avatar, { base64: true }),
    (context) => context.crop(square).resize({ width: Math.min(side, AVATAR_SIZE) }),
  );
}

/** Lets the user choose a photo. Returns its centre square as WebP bytes, or null on cancel. */
export async function pickAvatarImage() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (!assets) return null;
  return base64.decode((await runWithImage(assets[0].uri, saveCenterSquare)).base64);
}
