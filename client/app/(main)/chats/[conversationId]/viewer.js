import { Stack, useLocalSearchParams } from 'expo-router';

import { DarkScreen } from '../../../../src/components/media/dark-screen';
import { MediaViewer } from '../../../../src/components/media/media-viewer';

// iOS 26 goes back on a swipe from anywhere, which would preempt the swipe to the previous photo.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function ViewerScreen() {
  const { messageId } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <DarkScreen
        renderContent={({ id }) => <MediaViewer conversationId={id} initialMessageId={messageId} />}
      />
    </>
  );
}
