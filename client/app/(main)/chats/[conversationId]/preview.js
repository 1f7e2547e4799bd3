import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { DarkScreen } from '../../../../src/components/media/dark-screen';
import { MediaPreview } from '../../../../src/components/media/media-preview';
import { pendingSelections } from '../../../../src/components/media/pickers';

export default function PreviewScreen() {
  const { conversationId } = useLocalSearchParams();
  const [sources] = useState(() => pendingSelections.get(conversationId));
  useEffect(() => {
    pendingSelections.delete(conversationId);
  }, [conversationId]);
  if (!sources) return <Redirect href="/" />;
  return (
    <DarkScreen
      renderContent={(conversation) => (
        <MediaPreview conversation={conversation} sources={sources} />
      )}
    />
  );
}
