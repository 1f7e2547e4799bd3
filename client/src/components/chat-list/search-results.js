import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { ChatRow } from './chat-row';
import { MatchRow } from './match-row';
import { useChatSearch } from '../../hooks/use-chat-list';
import { QueryFallback } from '../app/query-fallback';
import { ListNote, SectionLabel } from '../ui/list-labels';

function buildRows({ conversations, matches }) {
  const sections = {
    chats: conversations.map((conversation) => ({
      type: 'chat',
      key: conversation.id,
      conversation,
    })),
    messages: matches.map((match) => ({ type: 'match', key: match.message.id, ...match })),
  };
  return Object.entries(sections).flatMap(([key, rows]) =>
    rows.length > 0 ? [{ type: 'label', key }, ...rows] : [],
  );
}

export function SearchResults({ conversations, query, onOpenMenu }) {
  const { t } = useTranslation();
  const { results, error, retry, loadMoreMatches } = useChatSearch(conversations, query);
  if (!results) return <QueryFallback error={error} onRetry={retry} />;
  const rows = buildRows(results);
  if (rows.length === 0) return <ListNote text={t('common.noResults', { query: results.query })} />;

  function renderRow({ item: { type, key, conversation, message } }) {
    if (type === 'label') return <SectionLabel label={t(`search.${key}`)} />;
    if (type === 'chat') return <ChatRow conversation={conversation} onOpenMenu={onOpenMenu} />;
    return <MatchRow conversation={conversation} message={message} query={results.query} />;
  }

  return (
    <FlashList
      key={results.query}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      onEndReached={loadMoreMatches}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
