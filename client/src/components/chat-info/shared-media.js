import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureTile } from './picture-tile';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useFormat } from '../../hooks/use-format';
import { useAdapters } from '../../hooks/use-runtime';
import { DOCUMENT_KINDS, PICTURE_KINDS, useSharedMedia } from '../../hooks/use-shared-media';
import { QueryFallback } from '../app/query-fallback';
import { ErrorBanner } from '../ui/banner';
import { MenuRow } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { SegmentedControl } from '../ui/segmented-control';

const CONTENT_STYLE = { paddingHorizontal: 14, paddingBottom: 16 };

function DocumentRow({ message }) {
  const { t } = useTranslation();
  const { formatBytes, formatDay } = useFormat();
  const { fileExport } = useAdapters();
  const { fileName, sizeBytes } = message.details;
  const sharing = useAsyncAction(() => fileExport.shareFile(message, fileName));
  return (
    <>
      <MenuRow
        icon={FileText}
        label={fileName}
        description={formatDay(message.sentAt)}
        value={formatBytes(sizeBytes)}
        accessibilityHint={t('media.open.document')}
        className="px-0.5"
        onPress={() => sharing.run()}
      />
      <ErrorBanner error={sharing.error} />
    </>
  );
}

const CATEGORIES = {
  pictures: { kinds: PICTURE_KINDS, columnCount: 3, Item: PictureTile },
  documents: { kinds: DOCUMENT_KINDS, columnCount: 1, Item: DocumentRow },
};

function CategoryList({ conversationId, category }) {
  const { t } = useTranslation();
  const { kinds, columnCount, Item } = CATEGORIES[category];
  const { data: messages, error, retry } = useSharedMedia(conversationId, kinds);
  if (!messages) return <QueryFallback error={error} onRetry={retry} />;
  if (messages.length === 0) {
    return (
      <EmptyState
        sticker="thinking"
        title={t(`sharedMedia.${category}.emptyTitle`)}
        description={t('sharedMedia.emptyDescription')}
      />
    );
  }
  return (
    <FlashList
      data={[...messages].reverse()}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      // The key keeps a recycled row from showing the error of its previous message.
      renderItem={({ item }) => <Item key={item.id} message={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}

/** The conversation's stored files, latest first. */
export function SharedMedia({ conversationId }) {
  const { t } = useTranslation();
  const [category, setCategory] = useState('pictures');
  const options = Object.keys(CATEGORIES).map((value) => ({
    value,
    label: t(`sharedMedia.${value}.label`),
  }));
  return (
    <>
      <SegmentedControl
        label={t('sharedMedia.title')}
        options={options}
        value={category}
        onChange={setCategory}
        className="mx-4 mb-3"
      />
      <CategoryList key={category} conversationId={conversationId} category={category} />
    </>
  );
}
