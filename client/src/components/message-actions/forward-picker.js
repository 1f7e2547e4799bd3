import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { filterContacts } from '../../contacts/contact-search';
import { getConversationName } from '../../contacts/names';
import { listForwardTargets } from '../../db/forward-targets';
import { GROUP_TABLES } from '../../db/groups';
import { useForwarding } from '../../hooks/use-forwarding';
import { useLiveQuery } from '../../hooks/use-live-query';
import { formatPhoneNumber } from '../../utils/phone-number';
import { QueryFallback } from '../app/query-fallback';
import { ConversationAvatar } from '../chat/conversation-avatar';
import { describeMessage } from '../chat/describe-message';
import { QuoteCard } from '../chat/quote';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { CheckMark } from '../ui/check-mark';
import { DataChip } from '../ui/data-chip';
import { ListNote } from '../ui/list-labels';
import { SearchField } from '../ui/search-field';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const TARGET_TABLES = ['conversations', 'contacts', ...GROUP_TABLES];

function TargetRow({ conversation, isSelected, onToggle }) {
  const { t } = useTranslation();
  const { id, type, phoneE164 } = conversation;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      className="min-h-[60px] flex-row items-center gap-3 px-4 py-2"
      onPress={() => onToggle(id)}
    >
      <ConversationAvatar conversation={conversation} size={44} />
      <View className="flex-1 items-start">
        <Text weight="600" numberOfLines={1}>
          {getConversationName(conversation)}
        </Text>
        <Text variant="small" color="text-muted">
          {type === 'group' ? t('forward.group') : formatPhoneNumber(phoneE164)}
        </Text>
      </View>
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}

/** Sends `message` to the chats that the user selects, then calls `onForwarded` with their ids. */
export function ForwardPicker({ message, onForwarded }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { data: targets, error, retry } = useLiveQuery(listForwardTargets, TARGET_TABLES);
  const { selectedIds, byteCount, toggleTarget, submission } = useForwarding(message, onForwarded);
  if (!targets) return <QueryFallback error={error} onRetry={retry} />;
  if (targets.length === 0) return <ListNote text={t('forward.empty')} />;
  const count = selectedIds.length;
  return (
    <>
      <SearchField label={t('forward.search')} value={query} onChangeText={setQuery} />
      <FlashList
        data={filterContacts(targets, query, getConversationName)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TargetRow
            conversation={item}
            isSelected={selectedIds.includes(item.id)}
            onToggle={toggleTarget}
          />
        )}
        ListEmptyComponent={<ListNote text={t('common.noResults', { query })} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
      <View className="gap-3 border-t border-border px-4 pb-4 pt-3">
        <ErrorBanner error={submission.error} />
        <QuoteCard text={describeMessage(t, message)}>
          {byteCount > 0 && <DataChip isEstimate kind="upload" byteCount={byteCount} />}
        </QuoteCard>
        <Button
          label={count > 0 ? t('forward.send', { count }) : t('messageActions.forward')}
          disabled={count === 0}
          isLoading={submission.isPending}
          onPress={submission.run}
        />
      </View>
    </>
  );
}
