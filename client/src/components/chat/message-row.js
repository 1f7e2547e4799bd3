import { View } from 'react-native';

import { isOutgoing } from './bubble';
import { DeliveryNote } from './delivery-note';
import { MessageBubble } from './message-bubble';
import { RetryButton } from './retry-button';
import { SystemMessage } from './system-message';
import { useFormat } from '../../hooks/use-format';
import { isFormerMember } from '../groups/former-member-notice';
import { SenderAvatar, SenderName } from '../groups/message-sender';
import { Tag } from '../ui/tag';

/** A Bubble shows the sender's name itself. */
function hasBubble(message) {
  return message.kind !== 'sticker';
}

function UserMessage({ row, conversation }) {
  const { message, isContinuation, isContinued, isLatestUndelivered } = row;
  const { sender } = message;
  const hasFailed = message.status === 'failed';
  return (
    <View testID="message">
      {sender && !hasBubble(message) && <SenderName sender={sender} className="mb-1 ms-12" />}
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
      {(hasFailed || isLatestUndelivered) && (
        <DeliveryNote message={message} conversation={conversation} />
      )}
    </View>
  );
}

/** Renders one `row` of buildMessageRows. */
export function MessageRow({ row, conversation }) {
  const { formatDay } = useFormat();
  const { message, startsDay, isContinuation } = row;
  return (
    <View className={`px-3 ${isContinuation ? 'pt-0.5' : 'pt-2'}`}>
      {startsDay && (
        <View className="items-center pb-3 pt-1">
          <Tag tone="surface" label={formatDay(message.sentAt)} />
        </View>
      )}
      {message.kind === 'system' ? (
        <SystemMessage message={message} conversation={conversation} />
      ) : (
        <UserMessage row={row} conversation={conversation} />
      )}
    </View>
  );
}
