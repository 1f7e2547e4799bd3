import { useRef, useState } from 'react';

// Within this fraction of its height from the end, the list follows new messages.
const END_THRESHOLD = 0.2;
const ROUNDING_TOLERANCE = 1;

/**
 * Tracks whether the FlashList of `page` `isAtEnd`, and keeps it there until a scroll upwards.
 *
 * FlashList's own autoscroll loses the end during a burst of messages, falls behind the keyboard on
 * iOS, and undoes a jump to a message when that measures new rows.
 */
export function useListEnd(listRef, { key, messages, hasNewerMessages }, { isJumping }) {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const lastScroll = useRef(null);
  const lastHeight = useRef(0);
  const lastMessageId = useRef(messages.at(-1).id);
  const isFollowing = () => lastScroll.current?.key === key && lastScroll.current.isFollowing;
  const scrollToEnd = (options) => listRef.current?.getNativeScrollRef().scrollToEnd(options);

  function recordOffset(scrollEvent) {
    const list = listRef.current;
    const offset = list.getAbsoluteLastScrollOffset();
    // The scroll that follows a change of height can precede FlashList's own measurement.
    const { height } = scrollEvent?.layoutMeasurement ?? list.getWindowSize();
    const endDistance = list.getChildContainerDimensions().height - offset - height;
    const isNearEnd = endDistance <= END_THRESHOLD * height && !hasNewerMessages;
    const isLeaving = offset < lastScroll.current?.offset && endDistance > ROUNDING_TOLERANCE;
    const isCatchingUp = isFollowing() && !isLeaving;
    lastScroll.current = { key, offset, isLeaving, isFollowing: isNearEnd || isCatchingUp };
    setIsAtEnd(isNearEnd);
  }

  function handleContentSizeChange() {
    const hasNewMessage = messages.at(-1).id !== lastMessageId.current;
    lastMessageId.current = messages.at(-1).id;
    if (!isFollowing()) return;
    // A move upwards also changes the size, as measured heights replace the estimated ones.
    const isMovingUp = isJumping || lastScroll.current.isLeaving;
    if (hasNewMessage || !isMovingUp) scrollToEnd({ animated: true });
  }

  function handleLayout({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (hasShrunk && isFollowing()) scrollToEnd({ animated: false });
  }

  return { isAtEnd, handleContentSizeChange, handleLayout, recordOffset };
}
