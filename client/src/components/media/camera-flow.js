import { Camera } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CloseButton } from './dark-screen';
import { MediaPreview } from './media-preview';
import { Viewfinder } from './viewfinder';
import { useIsCallInProgress } from '../../hooks/use-call';
import { usePermission } from '../../hooks/use-permission';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Header, navigateBack } from '../ui/header';
import { PermissionDenied } from '../ui/permission-denied';
import { Spinner } from '../ui/spinner';

const CAMERA_PERMISSION = {
  get: Camera.getCameraPermissionsAsync,
  request: Camera.requestCameraPermissionsAsync,
};

function PermittedViewfinder({ onCapture }) {
  const { t } = useTranslation();
  const permissionStatus = usePermission(CAMERA_PERMISSION);
  if (permissionStatus === 'granted') return <Viewfinder onCapture={onCapture} />;
  return (
    <>
      <Header leading={<CloseButton />} title={t('media.sheet.camera')} />
      {permissionStatus === 'pending' ? (
        <Spinner className="flex-1" />
      ) : (
        <PermissionDenied permission="camera" icon={CameraOff}>
          <Button variant="text" label={t('common.notNow')} onPress={navigateBack} />
        </PermissionDenied>
      )}
    </>
  );
}

/** The viewfinder, followed by the preview of its capture. */
export function CameraFlow({ conversation }) {
  const { t } = useTranslation();
  const isCallInProgress = useIsCallInProgress();
  const [sources, setSources] = useState(null);
  const [retainedCaption, setRetainedCaption] = useState('');

  function retakeCapture(caption) {
    setRetainedCaption(caption);
    setSources(null);
  }

  if (sources) {
    return (
      <MediaPreview
        conversation={conversation}
        sources={sources}
        initialCaption={retainedCaption}
        onRetake={retakeCapture}
      />
    );
  }
  if (!isCallInProgress) return <PermittedViewfinder onCapture={setSources} />;
  return (
    <>
      <Header leading={<CloseButton />} title={t('media.sheet.camera')} />
      <EmptyState
        sticker="sleepy"
        badgeIcon={CameraOff}
        title={t('media.camera.duringCallTitle')}
        description={t('media.camera.duringCallDescription')}
      />
    </>
  );
}
