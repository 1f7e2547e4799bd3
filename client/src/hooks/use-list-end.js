import { useRef, useState } from 'react';

/** Within this fraction of its height from the end, the list follows new messages. */
export const END_THRESHOLD = 0.2;

/**
 * Tracks whether the FlashList of `page` `isAtEnd`. FlashList's autoscroll stops following if more
 * messages arrive during its animation, so `resumeAutoscroll` continues until a scroll upwards.
 * On iOS that animation also falls behind the keyboard's, so call `keepEndVisible` on each layout.
 */
export function useListEnd(listRef, { key, messages, hasNewerMessages }) {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const lastScroll = useRef(null);
  const lastMessageId = useRef(null);
  const isFollowing = () => lastScroll.current?.key === key && lastScroll.current.isFollowing;

  function recordOffset(scrollEvent) {
    const list = listRef.current;
    const offset = list.getAbsoluteLastScrollOffset();
    // The scroll that follows a change of height can precede FlashList's own measurement.
    const { height } = scrollEvent?.layoutMeasurement ?? list.getWindowSize();
    const endDistance = list.getChildContainerDimensions().height - offset - height;
    const isNearEnd = endDistance <= END_THRESHOLD * height && !hasNewerMessages;
    const isCatchingUp = isFollowing() && offset >= lastScroll.current.offset;
    lastScroll.current = { key, offset, isFollowing: isNearEnd || isCatchingUp };
    setIsAtEnd(isNearEnd);
  }

  function resumeAutoscroll() {
    const { id } = messages.at(-1);
    if (id === lastMessageId.current) return;
    lastMessageId.current = id;
    if (isFollowing()) listRef.current?.getNativeScrollRef().scrollToEnd();
  }

  function keepEndVisible() {
    if (isFollowing()) listRef.current?.getNativeScrollRef().scrollToEnd({ animated: false });
  }

  return { isAtEnd, keepEndVisible, recordOffset, resumeAutoscroll };
}
