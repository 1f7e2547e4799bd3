import { Camera, CameraView } from 'expo-camera';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraControls, CameraHeader } from './camera-controls';
import { CloseButton } from './dark-screen';
import { pickGalleryItems } from './pickers';
import { useCapture } from './use-capture';
import { useAsyncAction } from '../../hooks/use-async-action';
import { MediaError } from '../../media/errors';
import { QUALITY_LEVELS } from '../../media/quality';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Header } from '../ui/header';
import { PermissionDenied } from '../ui/permission-denied';

const FILL_STYLE = { flex: 1 };
// The default is 1080p, which no quality level sends.
const VIDEO_QUALITY = `${QUALITY_LEVELS.normal.videoShortSide}p`;

export function Viewfinder({ onCapture }) {
  const { t } = useTranslation();
  const cameraRef = useRef(null);
  const [mode, setMode] = useState('picture');
  const [facing, setFacing] = useState('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [cameraState, setCameraState] = useState({ isReady: false, error: null });
  // 'unused', 'granted', or 'denied' while the explanation shows.
  const [microphoneState, setMicrophoneState] = useState('unused');
  const capture = useCapture(cameraRef, mode, onCapture);

  const gallery = useAsyncAction(async () => {
    const sources = await pickGalleryItems();
    if (sources) onCapture(sources);
  });

  const modeChange = useAsyncAction(async (nextMode) => {
    if (nextMode === 'video') {
      const { granted } = await Camera.requestMicrophonePermissionsAsync();
      setMicrophoneState(granted ? 'granted' : 'denied');
    }
    setMode(nextMode);
  });

  if (microphoneState === 'denied') {
    return (
      <>
        <Header leading={<CloseButton />} />
        <PermissionDenied permission="videoMicrophone" icon={MicOff}>
          <Button
            variant="text"
            label={t('media.camera.recordSilently')}
            onPress={() => setMicrophoneState('unused')}
          />
        </PermissionDenied>
      </>
    );
  }
  return (
    <>
      <CameraHeader
        mode={mode}
        capture={capture}
        isFlashOn={isFlashOn}
        onToggleFlash={() => setIsFlashOn(!isFlashOn)}
      />
      <View className="flex-1 overflow-hidden rounded-sheet bg-surface">
        <CameraView
          ref={cameraRef}
          style={FILL_STYLE}
          mode={mode}
          facing={facing}
          flash={isFlashOn ? 'on' : 'off'}
          enableTorch={isFlashOn && mode === 'video'}
          // Until it is muted, iOS keeps the microphone open after a return to the picture mode.
          mute={mode !== 'video' || microphoneState !== 'granted'}
          videoQuality={VIDEO_QUALITY}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setCameraState({ isReady: true, error: null })}
          onMountError={() =>
            setCameraState({ isReady: false, error: new MediaError('camera_unavailable') })
          }
        />
        <View className="absolute inset-x-4 top-4">
          <ErrorBanner
            error={cameraState.error ?? capture.error ?? gallery.error ?? modeChange.error}
          />
        </View>
      </View>
      <CameraControls
        mode={mode}
        capture={capture}
        isReady={cameraState.isReady}
        onChangeMode={modeChange.run}
        onFlip={() => setFacing(facing === 'back' ? 'front' : 'back')}
        onOpenGallery={gallery.run}
      />
    </>
  );
}
