import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CostChip } from './cost-chip';
import { getContactFirstName } from '../../contacts/names';
import { useCallContact } from '../../hooks/use-call';
import { useAdapters } from '../../hooks/use-runtime';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

function VideoPrompt({ call, video, name }) {
  const { t } = useTranslation();
  return (
    <View role="alert" className="items-start gap-3 rounded-sheet bg-surface p-4">
      <Text weight="600">{t(`call.videoPrompt.${video.promptReason}`, { name })}</Text>
      <CostChip bytesPerMinute={video.bytesPerMinute} />
      <View className="flex-row gap-2 self-stretch">
        <Button
          isCompact
          variant="tonal"
          label={t('call.voiceOnly')}
          className="flex-1"
          onPress={() => call.answerVideoPrompt(false)}
        />
        <Button
          isCompact
          label={t('call.video.accept')}
          className="flex-1"
          onPress={() => call.answerVideoPrompt(true)}
        />
      </View>
    </View>
  );
}

/** Asks whether video may flow, or says why it does not. */
export function VideoNotice({ call, snapshot }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const name = getContactFirstName(useCallContact(snapshot));
  const { video, state } = snapshot;
  if (state === 'active' && video.promptReason) {
    return <VideoPrompt call={call} video={video} name={name} />;
  }
  if (state === 'active' && video.isPaused) {
    return (
      <Banner
        tone="warning"
        icon={VideoOff}
        title={t('call.meter.poor')}
        message={t('call.video.paused')}
      />
    );
  }
  if (video.isCameraUnavailable) {
    return (
      <Banner
        tone="warning"
        icon={VideoOff}
        message={t('call.video.cameraUnavailable')}
        action={{ label: t('permissions.openSettings'), onPress: system.openSettings }}
      />
    );
  }
  if (video.isDeclinedByPeer) {
    return (
      <Banner tone="info" icon={VideoOff} message={t('call.video.declinedByPeer', { name })} />
    );
  }
  return (
    <Banner
      isVisible={state === 'active' && video.isAwaitingPeer}
      tone="info"
      icon={Video}
      message={t('call.video.awaitingPeer', { name })}
    />
  );
}
