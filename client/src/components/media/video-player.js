import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCallInProgress } from '../../hooks/use-call';
import { Banner } from '../ui/banner';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' };

function Playback({ uri }) {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    const handleStatusChange = ({ status }) => setHasFailed(status === 'error');
    const subscription = player.addListener('statusChange', handleStatusChange);
    return () => subscription.remove();
  }, [player]);
  if (hasFailed) return <Banner tone="error" message={t('media.playbackFailed')} className="m-4" />;
  return <VideoView nativeControls player={player} contentFit="contain" style={VIDEO_STYLE} />;
}

export function VideoPlayer({ uri }) {
  const { t } = useTranslation();
  // On iOS a player takes the audio session away from a call.
  const isCallInProgress = useIsCallInProgress();
  return (
    <View className="flex-1 justify-center">
      {isCallInProgress ? (
        <Banner tone="warning" message={t('media.playbackDuringCall')} className="m-4" />
      ) : (
        <Playback key={uri} uri={uri} />
      )}
    </View>
  );
}
