import { usePathname } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CallBar } from './call-bar';
import { needsExplanation } from './ended-call';
import { CALL_PATH, openCallScreen, useCurrentCall } from '../../hooks/use-call';
import { useAccountContext } from '../../hooks/use-runtime';

const DISMISS_DELAY_MS = 2000;

function useCallNavigation(call, snapshot, isMinimised) {
  const { calls } = useAccountContext();
  const isDismissible = snapshot?.state === 'ended' && (isMinimised || !needsExplanation(snapshot));
  const isAskingForVideo = snapshot?.state === 'active' && Boolean(snapshot.video?.promptReason);

  useEffect(() => {
    if (call) openCallScreen();
  }, [call]);

  useEffect(() => {
    if (isAskingForVideo) openCallScreen();
  }, [isAskingForVideo]);

  useEffect(() => {
    if (!isDismissible) return undefined;
    const timer = setTimeout(() => calls.dismissEndedCall(), DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [calls, call, isDismissible]);
}

/** Opens the call screen for each call, and shows a bar above `children` while it is minimised. */
export function CallPresenter({ children }) {
  const { call, snapshot } = useCurrentCall();
  const isMinimised = usePathname() !== CALL_PATH && call !== null;
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  useCallNavigation(call, snapshot, isMinimised);
  // The bar extends the top inset. Moving the screens down would misplace their keyboard padding.
  const screenInsets = useMemo(
    () => (isMinimised ? { ...insets, top: Math.max(insets.top, barHeight) } : insets),
    [insets, isMinimised, barHeight],
  );
  return (
    <>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {isMinimised && (
        <CallBar
          snapshot={snapshot}
          topInset={insets.top}
          onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
        />
      )}
    </>
  );
}
