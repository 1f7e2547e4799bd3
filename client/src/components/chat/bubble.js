import { View } from 'react-native';

import { SenderName } from '../groups/message-sender';

const PICTURE_KINDS = ['image', 'video'];

const APPEARANCES = {
  incoming: { fill: 'bg-bubble-incoming', textColor: 'text', tone: 'surface' },
  outgoing: { fill: 'bg-bubble-outgoing', textColor: 'on-bubble-outgoing', tone: 'outgoing' },
  failed: { fill: 'border border-error bg-error-container', textColor: 'text', tone: 'surface' },
};

/** Only the user's own messages have a status. */
export function isOutgoing(message) {
  return message.status !== null;
}

/** Returns the bubble's `fill` classes, its `textColor` token, and the `tone` of its MessageMeta. */
export function getBubbleAppearance(message) {
  if (message.status === 'failed') return APPEARANCES.failed;
  return isOutgoing(message) ? APPEARANCES.outgoing : APPEARANCES.incoming;
}

export function Bubble({ message, isContinuation, className = 'px-3 py-2', children }) {
  const corners = isOutgoing(message)
    ? `rounded-ee-tail ${isContinuation ? 'rounded-se-tail' : ''}`
    : `rounded-es-tail ${isContinuation ? 'rounded-ss-tail' : ''}`;
  const { fill } = getBubbleAppearance(message);
  const frame = `max-w-[80%] shrink rounded-card ${corners} ${fill}`;
  if (!message.sender || isContinuation) {
    return <View className={`${frame} ${className}`}>{children}</View>;
  }
  // A picture reaches the bubble's edges. Other content brings its own top padding.
  const nameSpacing = PICTURE_KINDS.includes(message.kind) ? 'mb-1' : '-mb-1.5';
  return (
    <View className={`overflow-hidden ${frame}`}>
      <SenderName sender={message.sender} className={`px-3 pt-2 ${nameSpacing}`} />
      <View className={`max-w-full ${className}`}>{children}</View>
    </View>
  );
}
