import { useLayoutEffect } from 'react';
import Animated from 'react-native-reanimated';

import { useFade } from '../ui/motion';

const DISTANCE = 8;
const DURATION_MS = 160;

/**
 * Fades in and moves up if `messageId` is in the Set `newMessageIds`, and removes it from there.
 * Unlike Fade it does not depend on mounting, because the list recycles its rows.
 */
export function EntryMotion({ messageId, newMessageIds, children }) {
  const initialProgress = newMessageIds.has(messageId) ? 0 : 1;
  const { progress, style, animateProgress } = useFade(initialProgress, { distance: DISTANCE });
  useLayoutEffect(() => {
    const isNew = newMessageIds.delete(messageId);
    progress.set(isNew ? 0 : 1);
    if (isNew) animateProgress(1, DURATION_MS);
  }, [messageId, newMessageIds, progress, animateProgress]);
  return <Animated.View style={style}>{children}</Animated.View>;
}
