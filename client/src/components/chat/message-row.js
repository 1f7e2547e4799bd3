import { View } from 'react-native';

import { isOutgoing } from './bubble';
import { DeliveryNote } from './delivery-note';
import { MessageBubble } from './message-bubble';
import { RetryButton } from './retry-button';
import { SystemMessage } from './system-message';
import { useFormat } from '../../hooks/use-format';
import { useAccountContext } from '../../hooks/use-runtime';
import { retryMessage } from '../../messaging/outgoing-messages';
import { Tag } from '../ui/tag';

function UserMessage({ row, conversation }) {
  const context = useAccountContext();
  const { message, isContinuation, isLatestUndelivered } = row;
  const hasFailed = message.status === 'failed';
  return (
    <View testID="message">
      <View className={`flex-row ${isOutgoing(message) ? 'justify-end' : 'justify-start'}`}>
        {hasFailed && (
          <RetryButton onPress={() => context.tasks.run(() => retryMessage(context, message.id))} />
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
