import { createContext, use, useEffect, useEffectEvent, useState } from 'react';

import { Fade } from './motion';

const ENTRY_MS = 220;
const EXIT_MS = 160;

const PresenceContext = createContext(true);

/**
 * Keeps its last child mounted for the exit transition after `children` becomes falsy, then calls
 * `onExited`. Reanimated's `exiting` cannot do this for a Modal, whose window closes on unmount.
 */
export function Presence({ onExited, children }) {
  const [lastChild, setLastChild] = useState(null);
  if (children && children !== lastChild) setLastChild(children);
  const isExiting = !children && lastChild !== null;
  const finishExit = useEffectEvent(() => {
    setLastChild(null);
    onExited?.();
  });
  useEffect(() => {
    if (!isExiting) return undefined;
    const timer = setTimeout(() => finishExit(), EXIT_MS);
    return () => clearTimeout(timer);
  }, [isExiting]);
  return <PresenceContext value={!isExiting}>{lastChild}</PresenceContext>;
}

/** False during the exit transition of the nearest Presence. */
export function useIsPresent() {
  return use(PresenceContext);
}

/** A Fade that follows the nearest Presence. While it exits, it cannot be touched or read out. */
export function PresenceTransition(props) {
  const isPresent = useIsPresent();
  return (
    <Fade
      testID="presence"
      isVisible={isPresent}
      durationMs={isPresent ? ENTRY_MS : EXIT_MS}
      aria-hidden={!isPresent}
      pointerEvents={isPresent ? 'auto' : 'none'}
      {...props}
    />
  );
}
