import { useTranslation } from 'react-i18next';

import { MessageScroller } from './message-scroller';
import { useMessageHistory } from '../../hooks/use-message-history';
import { useMessageNavigation } from '../../hooks/use-message-navigation';
import { useNewMessageIds } from '../../hooks/use-new-messages';
import { QueryFallback } from '../app/query-fallback';
import { MessageActionProvider } from '../message-actions/action-provider';
import { EmptyState } from '../ui/empty-state';

/** Opens at `targetId` with a highlight, else at the first unread message, else at the latest. */
export function MessageList({ conversation, unreadSummary, targetId = null, onEdit }) {
  const { t } = useTranslation();
  const history = useMessageHistory(conversation.id, targetId ?? unreadSummary.firstUnreadId);
  const navigation = useMessageNavigation(conversation.id, history, targetId);
  const newMessageIds = useNewMessageIds(conversation.id);
  const { page, error } = history;

  if (!page) return <QueryFallback error={error} onRetry={() => history.loadAround(null)} />;
  if (page.messages.length === 0) {
    return (
      <EmptyState
        sticker="hello"
        title={t('conversation.emptyTitle')}
        description={t('conversation.emptyDescription')}
      />
    );
  }
  return (
    <MessageActionProvider
      conversation={conversation}
      messages={page.messages}
      onEdit={onEdit}
      onShowMessage={navigation.scrollToMessage}
    >
      <MessageScroller
        conversation={conversation}
        unreadSummary={unreadSummary}
        history={history}
        navigation={navigation}
        newMessageIds={newMessageIds}
      />
    </MessageActionProvider>
  );
}
