import { useLocalSearchParams } from 'expo-router';

import { DarkScreen } from '../../../../src/components/media/dark-screen';
import { MediaViewer } from '../../../../src/components/media/media-viewer';

export default function ViewerScreen() {
  const { messageId } = useLocalSearchParams();
  return (
    <DarkScreen
      renderContent={({ id }) => <MediaViewer conversationId={id} initialMessageId={messageId} />}
    />
  );
}
