import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/use-runtime';

/** The preview of this phone's camera. `className` sets its height. */
export function OwnVideo({ video, className }) {
  const { t } = useTranslation();
  const { VideoView } = useAdapters().webRtc;
  return (
    <View
      accessible
      role="img"
      aria-label={t('call.ownVideo')}
      className={`aspect-[3/4] overflow-hidden rounded-card border border-white bg-surface ${className}`}
    >
      {video.localStream && (
        <VideoView
          isOnTop
          stream={video.localStream}
          isMirrored={video.isFrontCamera}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
