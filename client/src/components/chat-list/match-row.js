import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PreviewLine } from './chat-preview';
import { RowLayout } from './row-layout';
import { useFormat } from '../../hooks/use-format';
import { createSearchExcerpt } from '../../utils/search-excerpt';
import { describeMessage } from '../chat/describe-message';
import { getSenderPrefix } from '../groups/sender-prefix';
import { Text } from '../ui/text';

/** A `message` that contains `query`. A tap opens its conversation at that message. */
export function MatchRow({ conversation, message, query }) {
  const { t } = useTranslation();
  const { formatTimeOrDay } = useFormat();
  const text = describeMessage(t, message, conversation);
  const { before, match, after } = useMemo(() => createSearchExcerpt(text, query), [text, query]);
  return (
    <RowLayout
      conversation={conversation}
      meta={
        <Text variant="caption" color="text-muted">
          {formatTimeOrDay(message.sentAt)}
        </Text>
      }
      onPress={() => router.navigate(`/chats/${conversation.id}?messageId=${message.id}`)}
    >
      <PreviewLine
        prefix={getSenderPrefix(t, { ...conversation, lastMessage: message })}
        kind={message.kind}
      >
        {before}
        {/* A different weight would disconnect the letters of an Arabic word. */}
        <Text variant="preview" color="on-primary-container" className="bg-primary-container">
          {match}
        </Text>
        {after}
      </PreviewLine>
    </RowLayout>
  );
}
