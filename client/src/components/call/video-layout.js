import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BitrateBars } from './bitrate-meter';
import { CallBackdrop } from './call-backdrop';
import { MinimiseButton } from './call-header';
import { useBitrateText, useCallStatus } from './call-texts';
import { ControlPanel } from './control-panel';
import { OwnVideo } from './own-video';
import { getContactName } from '../../contacts/names';
import { useCallContact } from '../../hooks/use-call';
import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { useAdapters } from '../../hooks/use-runtime';
import { DataChip } from '../ui/data-chip';
import { Icon } from '../ui/icon';
import { TABULAR_DIGITS_STYLE, Text } from '../ui/text';

function VideoHeader({ name, snapshot }) {
  const { t } = useTranslation();
  const { meterSamples, bytesUsed, video } = snapshot;
  const status = useCallStatus(snapshot);
  const bitrate = useBitrateText(meterSamples.at(-1)?.bitsPerSecond);
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="min-h-14 flex-row items-center gap-1 rounded-card bg-overlay py-1 pe-3">
      <MinimiseButton />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text role="heading" weight="600" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {video.isHd && (
            <View className="rounded-tail bg-white px-1.5">
              <Text variant="caption" weight="700" color="background">
                {t('call.hd')}
              </Text>
            </View>
          )}
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon as={Lock} size={11} />
          <Text role="timer" variant="caption" className="shrink" style={TABULAR_DIGITS_STYLE}>
            {t('call.meter.summary', { status, ...bitrate })}
          </Text>
          {!isNarrow && (
            <BitrateBars samples={meterSamples} barCount={8} barWidth={3} height={12} />
          )}
        </View>
      </View>
      <DataChip isLarge={!isNarrow} kind="total" byteCount={bytesUsed} />
    </View>
  );
}

/** The screen of a call while the peer's video arrives. */
export function VideoLayout({ call, snapshot, notice, controls }) {
  const { t } = useTranslation();
  const { VideoView } = useAdapters().webRtc;
  const name = getContactName(useCallContact(snapshot));
  const { video } = snapshot;
  const ownVideoHeight = useIsShortScreen() ? 'h-28' : 'h-36';
  const peerVideo = (
    <View
      accessible
      role="img"
      aria-label={t('call.peerVideo', { name })}
      className="absolute inset-0"
    >
      <VideoView stream={video.remoteStream} style={StyleSheet.absoluteFill} />
    </View>
  );
  return (
    <CallBackdrop background={peerVideo}>
      <View className="flex-1 gap-3 p-3">
        <VideoHeader name={name} snapshot={snapshot} />
        <View className="flex-1" />
        {video.isCameraOn && <OwnVideo video={video} className={`self-end ${ownVideoHeight}`} />}
        {notice}
        <ControlPanel call={call} snapshot={snapshot}>
          {controls}
        </ControlPanel>
      </View>
    </CallBackdrop>
  );
}
