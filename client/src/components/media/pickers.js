import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_SELECTED_FILES } from '../../media/constants';
import { assertFileSize } from '../../media/send-attachment';

/**
 * The sources that wait for the preview route, by conversation id. A route parameter would let a
 * link name any file of the app.
 */
export const pendingSelections = new Map();

/** Resolves to the chosen sources, or null on cancel. The system picker needs no permission. */
export async function pickGalleryItems() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MAX_SELECTED_FILES,
  });
  return assets;
}

/** Resolves to a source with its `sizeBytes`, or null on cancel. */
export async function pickDocument({ temporaryFiles }) {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return null;
  const [{ uri, name, mimeType }] = assets;
  try {
    const sizeBytes = await temporaryFiles.getSize(uri);
    assertFileSize(sizeBytes);
    return { uri, fileName: name, mimeType, sizeBytes };
  } catch (error) {
    await temporaryFiles.deleteFile(uri);
    throw error;
  }
}
