import { Stack, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { CallBackdrop } from '../../src/components/call/call-backdrop';
import { PeerCallScreen } from '../../src/components/call/peer-call-screen';
import { PstnCallScreen } from '../../src/components/dial-out/pstn-call-screen';
import { navigateBack } from '../../src/components/ui/header';
import { ThemeScope } from '../../src/components/ui/theme';
import { useCurrentCall } from '../../src/hooks/use-call';

const SCREEN_OPTIONS = { animation: 'fade' };

export default function CallScreen() {
  const { call, snapshot } = useCurrentCall();
  useFocusEffect(
    useCallback(() => {
      if (!call) navigateBack();
    }, [call]),
  );
  const Content = snapshot?.media === 'pstn' ? PstnCallScreen : PeerCallScreen;
  return (
    <ThemeScope scheme="dark">
      <Stack.Screen options={SCREEN_OPTIONS} />
      {call ? <Content key={call.id} call={call} snapshot={snapshot} /> : <CallBackdrop />}
    </ThemeScope>
  );
}
