import { View } from 'react-native';

import { BubbleHeader, isReplyOrForward } from './bubble-header';
import { TAIL_CORNERS } from '../ui/tail-corners';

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

/** A fixed `widthClassName` also limits the header. `className` styles only `children`. */
export function Bubble({
  message,
  isContinuation,
  widthClassName = '',
  className = 'px-3 py-2',
  children,
}) {
  const corners = isOutgoing(message)
    ? `${TAIL_CORNERS.bottomEnd} ${isContinuation ? TAIL_CORNERS.topEnd : ''}`
    : `${TAIL_CORNERS.bottomStart} ${isContinuation ? TAIL_CORNERS.topStart : ''}`;
  const { fill, tone } = getBubbleAppearance(message);
  const frame = `max-w-[80%] shrink rounded-card ${widthClassName} ${corners} ${fill}`;
  const sender = isContinuation ? null : message.sender;
  if (!sender && !isReplyOrForward(message)) {
    return <View className={`min-h-[42px] justify-center ${frame} ${className}`}>{children}</View>;
  }
  return (
    <View className={`overflow-hidden ${frame}`}>
      <BubbleHeader message={message} sender={sender} tone={tone} />
      <View className={className}>{children}</View>
    </View>
  );
}
