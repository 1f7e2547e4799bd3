import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { getAttachmentFile, getExportDirectory } from './files';

const IS_WRITE_ONLY = true;
const JPEG_QUALITY = 0.92;

async function saveAsJpeg(uri) {
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  try {
    await Asset.create(jpeg.uri);
  } finally {
    new File(jpeg.uri).delete();
  }
}

/** Hands stored attachments to other apps. */
export const fileExport = {
  async requestGalleryPermission() {
    return (await requestPermissionsAsync(IS_WRITE_ONLY)).granted;
  },

  async saveToGallery({ localPath, mime }) {
    const { uri } = getAttachmentFile(localPath);
    // iOS Photos does not reliably import WebP.
    if (Platform.OS === 'ios' && mime === 'image/webp') await saveAsJpeg(uri);
    else await Asset.create(uri);
  },

  /** Shows the system sheet that opens or saves the file. `fileName` must be sanitised. */
  async shareFile({ localPath, mime }, fileName) {
    const directory = getExportDirectory(localPath);
    directory.create({ idempotent: true, intermediates: true });
    const exportedFile = new File(directory, fileName);
    await getAttachmentFile(localPath).copy(exportedFile, { overwrite: true });
    await shareAsync(exportedFile.uri, { mimeType: mime, dialogTitle: fileName });
  },
};
