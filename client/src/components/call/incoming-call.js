import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallBackdrop } from './call-backdrop';
import { AcceptGlyph, CallControl, HangUpGlyph } from './call-control';
import { CallHeader } from './call-header';
import { CallIdentity } from './call-identity';
import { CostChip } from './cost-chip';
import { VOICE_BYTES_PER_MINUTE } from '../../calls/video-limits';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { BudgetWarning } from '../usage/budget-notice';

export function IncomingCall({ call, snapshot }) {
  const { t } = useTranslation();
  const bottomPadding = useIsShortScreen() ? 'pb-6' : 'pb-12';
  const isVideo = snapshot.media === 'video';
  return (
    <CallBackdrop>
      <CallHeader snapshot={snapshot} />
      <CallIdentity snapshot={snapshot}>
        {isVideo ? (
          <View className="items-center gap-2">
            <CostChip bytesPerMinute={snapshot.video.bytesPerMinute} />
            <CostChip bytesPerMinute={VOICE_BYTES_PER_MINUTE} textKey="call.voiceOnlyPerMinute" />
          </View>
        ) : (
          <CostChip bytesPerMinute={VOICE_BYTES_PER_MINUTE} />
        )}
      </CallIdentity>
      <BudgetWarning className="mx-3 mb-6" />
      <View className={`flex-row ${bottomPadding}`}>
        <CallControl
          isLarge
          tone="end"
          icon={HangUpGlyph}
          label={t('call.decline')}
          onPress={() => call.end('declined')}
        />
        {isVideo && (
          <CallControl
            isLarge
            icon={AcceptGlyph}
            label={t('call.voiceOnly')}
            onPress={() => call.accept({ withVideo: false, declinesVideo: true })}
          />
        )}
        <CallControl
          isLarge
          tone="accept"
          icon={isVideo ? Video : AcceptGlyph}
          label={t('call.accept')}
          onPress={() => call.accept({ withVideo: isVideo })}
        />
      </View>
    </CallBackdrop>
  );
}
