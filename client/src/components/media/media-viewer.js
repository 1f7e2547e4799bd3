import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture } from './picture';
import { ThumbnailStrip } from './thumbnail-strip';
import { ViewerHeader } from './viewer-header';
import { ViewerPager } from './viewer-pager';
import { useAsyncAction } from '../../hooks/use-async-action';
import { usePictureUri } from '../../hooks/use-attachment';
import { useAdapters } from '../../hooks/use-runtime';
import { PICTURE_KINDS, useSharedMedia } from '../../hooks/use-shared-media';
import { QueryFallback } from '../app/query-fallback';
import { isOutgoing } from '../chat/bubble';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { DataChip } from '../ui/data-chip';
import { EmptyState } from '../ui/empty-state';
import { Header } from '../ui/header';
import { PermissionDenied } from '../ui/permission-denied';
import { Text } from '../ui/text';

function Thumbnail({ message }) {
  return <Picture uri={usePictureUri(message.kind, message.localPath)} />;
}

function MessageDetails({ message }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text numberOfLines={1} className="min-h-[22px]">
        {message.body}
      </Text>
      <View className="flex-row items-center gap-2">
        <DataChip
          kind={isOutgoing(message) ? 'upload' : 'download'}
          byteCount={message.details.sizeBytes}
        />
        <Text variant="caption" color="text-muted" className="shrink">
          {t('media.viewer.savingIsFree')}
        </Text>
      </View>
    </View>
  );
}

function Gallery({ messages, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  const { fileExport } = useAdapters();
  const [savedIds, setSavedIds] = useState([]);
  const [isSavingDenied, setIsSavingDenied] = useState(false);
  const message = messages[selectedIndex];
  const isSaved = savedIds.includes(message.id);

  const saving = useAsyncAction(async () => {
    const isGranted = await fileExport.requestGalleryPermission();
    setIsSavingDenied(!isGranted);
    if (!isGranted) return;
    await fileExport.saveToGallery(message);
    setSavedIds([...savedIds, message.id]);
  });

  if (isSavingDenied) {
    return (
      <>
        <Header />
        <PermissionDenied permission="gallery" icon={ImageOff}>
          <Button
            variant="text"
            label={t('common.notNow')}
            onPress={() => setIsSavingDenied(false)}
          />
        </PermissionDenied>
      </>
    );
  }
  return (
    <>
      <ViewerHeader message={message} position={selectedIndex + 1} total={messages.length} />
      <ViewerPager messages={messages} selectedIndex={selectedIndex} onSelect={onSelect} />
      <View className="gap-4 p-4">
        <ErrorBanner error={saving.error} />
        <MessageDetails message={message} />
        <View className="flex-row items-center gap-3">
          <ThumbnailStrip
            items={messages}
            selectedIndex={selectedIndex}
            getKey={({ id }) => id}
            renderThumbnail={(item) => <Thumbnail message={item} />}
            onSelect={onSelect}
          />
          <Button
            icon={isSaved ? Check : Download}
            label={t(isSaved ? 'media.viewer.saved' : 'media.viewer.save')}
            disabled={isSaved}
            isLoading={saving.isPending}
            onPress={saving.run}
          />
        </View>
      </View>
    </>
  );
}

/** Pages through the conversation's stored photos and videos, from `initialMessageId`. */
export function MediaViewer({ conversationId, initialMessageId }) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState(initialMessageId);
  const { data: messages, error, retry } = useSharedMedia(conversationId, PICTURE_KINDS);
  const selectedIndex = messages?.findIndex(({ id }) => id === selectedId);
  if (selectedIndex >= 0) {
    const selectIndex = (index) => setSelectedId(messages[index]?.id);
    return <Gallery messages={messages} selectedIndex={selectedIndex} onSelect={selectIndex} />;
  }
  return (
    <>
      <Header />
      {messages ? (
        <EmptyState
          sticker="sad"
          title={t('media.unavailable')}
          description={t('media.viewer.removed')}
        />
      ) : (
        <QueryFallback error={error} onRetry={retry} />
      )}
    </>
  );
}
