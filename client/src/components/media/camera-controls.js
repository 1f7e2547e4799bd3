import ImageIcon from 'lucide-react-native/icons/image';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { CloseButton } from './dark-screen';
import { useFormat } from '../../hooks/use-format';
import { MAX_VIDEO_SECONDS } from '../../media/constants';
import { getDefaultQuality, TYPICAL_PHOTO_BYTES } from '../../media/quality';
import { getMaxVideoBytes } from '../../media/video';
import { DataChip } from '../ui/data-chip';
import { IconButton } from '../ui/icon-button';
import { SegmentedControl } from '../ui/segmented-control';
import { TABULAR_DIGITS_STYLE, Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const MODES = ['picture', 'video'];

/** Its chip estimates the next capture, or the recording so far. */
export function CameraHeader({ mode, capture, isFlashOn, onToggleFlash }) {
  const { t } = useTranslation();
  const quality = useSelector((state) => getDefaultQuality(state.settings));
  const seconds = capture.isRecording ? capture.elapsedSeconds : MAX_VIDEO_SECONDS;
  return (
    <View className="min-h-14 flex-row items-center justify-between px-1.5">
      <CloseButton />
      <DataChip
        isLarge
        isEstimate
        kind={quality === 'dataSaver' ? 'saver' : 'upload'}
        byteCount={
          mode === 'video' ? getMaxVideoBytes(seconds, quality) : TYPICAL_PHOTO_BYTES[quality]
        }
        formatLabel={(size) =>
          t('media.camera.estimate', { quality: t(`media.quality.${quality}`), size })
        }
      />
      <IconButton
        role="switch"
        aria-checked={isFlashOn}
        icon={isFlashOn ? Zap : ZapOff}
        label={t('media.camera.flash')}
        onPress={onToggleFlash}
      />
    </View>
  );
}

function ShutterButton({ mode, capture, disabled }) {
  const { t } = useTranslation();
  const shape = capture.isRecording ? 'h-8 w-8 rounded-lg' : 'h-16 w-16 rounded-full';
  return (
    <Touchable
      aria-label={t(`media.camera.shutter.${capture.isRecording ? 'stop' : mode}`)}
      disabled={disabled}
      className="h-20 w-20 items-center justify-center rounded-full border-4 border-white"
      onPress={capture.pressShutter}
    >
      <View className={`${shape} ${mode === 'video' ? 'bg-call-end' : 'bg-white'}`} />
    </Touchable>
  );
}

export function CameraControls({ mode, capture, isReady, onChangeMode, onFlip, onOpenGallery }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { isRecording, elapsedSeconds } = capture;
  return (
    <View className="items-center gap-4 pb-2 pt-6">
      <View className="flex-row items-center justify-around self-stretch">
        {!isRecording && (
          <IconButton
            icon={ImageIcon}
            label={t('media.sheet.gallery')}
            className="bg-surface-variant"
            onPress={onOpenGallery}
          />
        )}
        <ShutterButton mode={mode} capture={capture} disabled={!isReady} />
        {!isRecording && (
          <IconButton
            icon={SwitchCamera}
            label={t('media.camera.flip')}
            className="bg-surface-variant"
            onPress={onFlip}
          />
        )}
      </View>
      {isRecording ? (
        <Text role="timer" weight="600" className="py-[11px]" style={TABULAR_DIGITS_STYLE}>
          {t('media.progress', {
            completed: formatDuration(elapsedSeconds),
            total: formatDuration(MAX_VIDEO_SECONDS),
          })}
        </Text>
      ) : (
        <SegmentedControl
          label={t('media.camera.mode')}
          options={MODES.map((value) => ({ value, label: t(`media.camera.${value}`) }))}
          value={mode}
          className="w-72"
          onChange={onChangeMode}
        />
      )}
    </View>
  );
}
