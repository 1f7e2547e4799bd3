import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { CallControl } from './call-control';
import { CallLayout } from './call-layout';
import { IncomingCall } from './incoming-call';
import { OwnVideo } from './own-video';
import { VideoLayout } from './video-layout';
import { VideoNotice } from './video-notice';
import { isIncomingRing } from '../../calls/call-states';
import { useStartCall } from '../../hooks/use-call';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { useAccountContext } from '../../hooks/use-runtime';

function CameraControls({ call, snapshot }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'call.controls' });
  const { budget } = useAccountContext();
  const { isCameraOn, isOwnVideoPaused } = snapshot.video;

  function toggleCamera() {
    if (isCameraOn) call.setCameraOn(false);
    else budget.requestCall('video', () => call.setCameraOn(true));
  }

  return (
    <>
      <CallControl
        icon={isOwnVideoPaused ? VideoOff : Video}
        label={t(isOwnVideoPaused ? 'paused' : 'video')}
        isOn={isCameraOn}
        onPress={toggleCamera}
      />
      <CallControl
        icon={SwitchCamera}
        label={t('flip')}
        disabled={!isCameraOn}
        onPress={() => call.flipCamera()}
      />
    </>
  );
}

/** Every state of a call between two Pipit users. */
export function PeerCallScreen({ call, snapshot }) {
  const startCall = useStartCall();
  const ownVideoHeight = useIsShortScreen() ? 'h-20' : 'h-[200px]';
  const { peerId, media, video } = snapshot;
  if (isIncomingRing(snapshot)) return <IncomingCall call={call} snapshot={snapshot} />;
  const layoutProps = {
    call,
    snapshot,
    notice: <VideoNotice call={call} snapshot={snapshot} />,
    controls: <CameraControls call={call} snapshot={snapshot} />,
  };
  if (video.remoteStream) return <VideoLayout {...layoutProps} />;
  const showsOwnVideo = video.isCameraOn && !video.isOwnVideoPaused;
  return (
    <CallLayout
      {...layoutProps}
      picture={
        showsOwnVideo ? <OwnVideo video={video} className={`mb-3 ${ownVideoHeight}`} /> : undefined
      }
      onCallAgain={() => startCall(peerId, media)}
    />
  );
}
