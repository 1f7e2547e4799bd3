import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getConversationName } from '../../contacts/names';
import { useFormat } from '../../hooks/use-format';
import { useStorageUsage } from '../../hooks/use-storage-usage';
import { QueryFallback } from '../app/query-fallback';
import { ConversationAvatar } from '../chat/conversation-avatar';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { IconButton } from '../ui/icon-button';
import { SectionLabel } from '../ui/list-labels';
import { Text } from '../ui/text';

const TRANSLATION_OPTIONS = { keyPrefix: 'settings.storage' };

function StorageTotal({ totalBytes, onClear }) {
  const { t } = useTranslation(undefined, TRANSLATION_OPTIONS);
  const { formatBytes } = useFormat();
  return (
    <>
      <Card className="mx-4 mt-1 gap-3 p-4">
        <View className="items-start">
          <Text variant="small" color="text-muted">
            {t('used')}
          </Text>
          <Text variant="display">{formatBytes(totalBytes)}</Text>
        </View>
        <Button
          isCompact
          variant="destructive"
          icon={Trash}
          label={t('clearAll')}
          onPress={onClear}
        />
      </Card>
      <SectionLabel label={t('byChat')} />
    </>
  );
}

function StorageRow({ entry: { conversation, fileCount, sizeBytes }, onClear }) {
  const { t } = useTranslation(undefined, TRANSLATION_OPTIONS);
  const { formatBytes } = useFormat();
  const name = getConversationName(conversation);
  return (
    <View className="min-h-[60px] flex-row items-center gap-3 py-2 pe-2 ps-4">
      <ConversationAvatar conversation={conversation} size={44} />
      <View className="flex-1 items-start">
        <Text weight="600" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="small" color="text-muted">
          {t('files', { count: fileCount, size: formatBytes(sizeBytes) })}
        </Text>
      </View>
      <IconButton
        icon={Trash}
        size={20}
        color="text-muted"
        label={t('clearChat', { name })}
        onPress={onClear}
      />
    </View>
  );
}

/** The stored media in total and per chat. `onClear` receives a conversation, or null for all. */
export function StorageList({ onClear }) {
  const { t } = useTranslation(undefined, TRANSLATION_OPTIONS);
  const { data: usage, error, retry } = useStorageUsage();
  if (!usage) return <QueryFallback error={error} onRetry={retry} />;
  if (usage.entries.length === 0) {
    return (
      <EmptyState sticker="sleepy" title={t('emptyTitle')} description={t('emptyDescription')} />
    );
  }
  return (
    <FlashList
      data={usage.entries}
      keyExtractor={(entry) => entry.conversationId}
      renderItem={({ item }) => (
        <StorageRow entry={item} onClear={() => onClear(item.conversation)} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <StorageTotal totalBytes={usage.totalBytes} onClear={() => onClear(null)} />
      }
    />
  );
}
