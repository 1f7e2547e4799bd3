import { base64 } from '@scure/base';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const AVATAR_SIZE = 160;
const AVATAR_QUALITY = 0.7;

/** Lets the user choose a photo. Returns its centre square as WebP bytes, or null on cancel. */
export async function pickAvatarImage() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (!assets) return null;
  // The first render applies the EXIF orientation, which can swap width and height.
  const upright = await ImageManipulator.manipulate(assets[0].uri).renderAsync();
  const side = Math.min(upright.width, upright.height);
  const square = await ImageManipulator.manipulate(upright)
    .crop({
      originX: Math.floor((upright.width - side) / 2),
      originY: Math.floor((upright.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: Math.min(side, AVATAR_SIZE) })
    .renderAsync();
  const saved = await square.saveAsync({
    format: SaveFormat.WEBP,
    compress: AVATAR_QUALITY,
    base64: true,
  });
  upright.release();
  square.release();
  return base64.decode(saved.base64);
}
