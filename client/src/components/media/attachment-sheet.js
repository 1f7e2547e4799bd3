import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { DocumentConfirmation } from './document-confirmation';
import { pendingSelections, pickDocument, pickGalleryItems } from './pickers';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { sleep } from '../../utils/clock';
import { ErrorBanner } from '../ui/banner';
import { Icon } from '../ui/icon';
import { Sheet } from '../ui/sheet';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const TILES = {
  camera: { icon: Camera, fill: 'bg-avatar-1', color: 'on-avatar-1' },
  gallery: { icon: ImageIcon, fill: 'bg-avatar-3', color: 'on-avatar-3' },
  document: { icon: FileText, fill: 'bg-avatar-2', color: 'on-avatar-2' },
  location: { icon: MapPin, fill: 'bg-avatar-5', color: 'on-avatar-5' },
};

// On iOS the gallery picker returns its result before it has slid away, and reports nothing
// afterwards. The Modal under it cannot be dismissed in that time.
const GALLERY_DISMISSAL_MS = 500;

function Tile({ name, onPress }) {
  const { t } = useTranslation();
  const { icon, fill, color } = TILES[name];
  return (
    <Touchable className="flex-1 gap-1.5" onPress={onPress}>
      <View className={`mx-1 h-16 items-center justify-center rounded-card ${fill}`}>
        <Icon as={icon} color={color} size={26} />
      </View>
      <Text
        variant="small"
        weight="500"
        adjustsFontSizeToFit
        numberOfLines={1}
        className="text-center"
      >
        {t(`media.sheet.${name}`)}
      </Text>
    </Touchable>
  );
}

export function AttachmentSheet({ conversation, onClose }) {
  const { t } = useTranslation();
  const { adapters, clock, tasks } = useAccountContext();
  const [documentSource, setDocumentSource] = useState(null);
  // The sheet stays open under a picker: iOS cannot present one while a modal is closing.
  const picker = useAsyncAction((openPicker) => openPicker());

  useEffect(() => {
    if (!documentSource) return undefined;
    return () => {
      tasks.run(() => adapters.temporaryFiles.deleteFile(documentSource.uri));
    };
  }, [adapters, tasks, documentSource]);

  function openRoute(name) {
    onClose();
    router.push(`/chats/${conversation.id}/${name}`);
  }

  async function chooseFromGallery() {
    const sources = await pickGalleryItems();
    if (Platform.OS === 'ios') await sleep(clock, GALLERY_DISMISSAL_MS);
    if (!sources) return;
    pendingSelections.set(conversation.id, sources);
    openRoute('preview');
  }

  const chooseDocument = async () => setDocumentSource(await pickDocument(adapters));

  if (documentSource) {
    return (
      <Sheet title={t('media.sheet.document')} onClose={onClose}>
        <DocumentConfirmation
          conversation={conversation}
          source={documentSource}
          onClose={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('media.sheet.title')}
      accessory={picker.isPending && <Spinner />}
      hasOpenPicker={picker.isPending}
      onClose={onClose}
    >
      <ErrorBanner error={picker.error} />
      <View className="-mx-1 flex-row">
        <Tile name="camera" onPress={() => openRoute('camera')} />
        <Tile name="gallery" onPress={() => picker.run(chooseFromGallery)} />
        <Tile name="document" onPress={() => picker.run(chooseDocument)} />
        <Tile name="location" onPress={() => openRoute('location')} />
      </View>
      <Text variant="caption" color="text-muted" className="py-2 text-center">
        {t('media.sheet.limits')}
      </Text>
    </Sheet>
  );
}
