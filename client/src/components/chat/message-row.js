import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOutgoing } from './bubble';
import { DeliveryNote } from './delivery-note';
import { isFrameless, MessageBubble } from './message-bubble';
import { RetryButton } from './retry-button';
import { SystemMessage } from './system-message';
import { useFormat } from '../../hooks/use-format';
import { usePreviousValue } from '../../hooks/use-previous-value';
import { isFormerMember } from '../groups/former-member-notice';
import { SenderAvatar, SenderName } from '../groups/message-sender';
import { ActionTriggers } from '../message-actions/action-triggers';
import { ReactionPill } from '../message-actions/reaction-pill';
import { ShakeOnError } from '../ui/motion';
import { Tag } from '../ui/tag';

function UnreadDivider({ count }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 pb-3 pt-1">
      <View className="h-px flex-1 bg-primary opacity-40" />
      <Tag tone="primary" label={t('chats.unread', { count })} />
      <View className="h-px flex-1 bg-primary opacity-40" />
    </View>
  );
}

function getReactionAlignment(message) {
  if (isOutgoing(message)) return 'me-0.5 self-end';
  return message.sender ? 'ms-[38px] self-start' : 'ms-0.5 self-start';
}

function UserMessage({ row, conversation, isHighlighted }) {
  const { message, isContinuation, isContinued, isLatestUndelivered } = row;
  const { sender } = message;
  const hasFailed = message.status === 'failed';
  const previousStatus = usePreviousValue(message.id, message.status);
  const isNewFailure = hasFailed && previousStatus !== undefined;
  // With its share of the gaps, a one-line bubble is a touch target of 44.
  return (
    <View testID="message" className="py-px">
      {isHighlighted && (
        <View
          testID="highlight"
          className="absolute -inset-x-3 -inset-y-px bg-primary opacity-25"
        />
      )}
      {sender && isFrameless(message) && <SenderName sender={sender} className="mb-1 ms-12" />}
      <ShakeOnError error={isNewFailure}>
        <View className={`flex-row ${isOutgoing(message) ? 'justify-end' : 'justify-start'}`}>
          {sender && <SenderAvatar sender={sender} isShown={!isContinued} />}
          {hasFailed && !isFormerMember(conversation) && (
            <RetryButton messageId={message.id} failureReason={message.failureReason} />
          )}
          <MessageBubble
            message={message}
            conversation={conversation}
            isContinuation={isContinuation}
          />
        </View>
      </ShakeOnError>
      {message.reactions?.length > 0 && (
        <ReactionPill message={message} className={getReactionAlignment(message)} />
      )}
      {(hasFailed || isLatestUndelivered) && (
        <DeliveryNote message={message} conversation={conversation} />
      )}
    </View>
  );
}

/** Renders one `row` of buildMessageRows. */
export function MessageRow({ row, conversation, isHighlighted }) {
  const { formatDay } = useFormat();
  const { message, startsDay, unreadCount, isContinuation } = row;
  return (
    <View className={`px-3 ${isContinuation ? 'pt-0' : 'pt-1.5'}`}>
      {startsDay && (
        <View className="items-center pb-3 pt-1">
          <Tag tone="surface" label={formatDay(message.sentAt)} />
        </View>
      )}
      {unreadCount > 0 && <UnreadDivider count={unreadCount} />}
      {message.kind === 'system' ? (
        <SystemMessage message={message} conversation={conversation} />
      ) : (
        <ActionTriggers message={message} conversation={conversation}>
          <UserMessage row={row} conversation={conversation} isHighlighted={isHighlighted} />
        </ActionTriggers>
      )}
    </View>
  );
}
