import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { useStartCall } from '../../hooks/use-call';
import { IconButton } from '../ui/icon-button';

export const MEDIA_ICONS = { video: Video, voice: Phone };

/** The video and voice call buttons of a direct conversation's header. */
export function CallButtons({ peerId }) {
  const { t } = useTranslation();
  const startCall = useStartCall();
  return Object.entries(MEDIA_ICONS).map(([media, icon]) => (
    <IconButton
      key={media}
      icon={icon}
      label={t(`call.start.${media}`)}
      onPress={() => startCall(peerId, media)}
    />
  ));
}
