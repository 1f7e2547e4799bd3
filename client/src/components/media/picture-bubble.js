import { base64 } from '@scure/base';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';

import { Picture } from './picture';
import { TransferButton } from './transfer-button';
import { TransferChip } from './transfer-chip';
import { useTransferNote } from './transfer-note';
import { UnavailableBubble } from './unavailable-bubble';
import { useAttachment, usePictureUri } from '../../hooks/use-attachment';
import { useFormat } from '../../hooks/use-format';
import { Bubble } from '../chat/bubble';
import { MessageMeta } from '../chat/message-meta';
import { MessageText } from '../chat/message-text';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const BUBBLE_WIDTH = 256;
const MIN_HEIGHT = 118;
const MAX_HEIGHT = 320;
const PILL_CLASSES = 'flex-row items-center gap-1 rounded-xl px-2 py-[3px]';

function getPictureHeight({ width, height }) {
  return Math.min(Math.max((BUBBLE_WIDTH * height) / width, MIN_HEIGHT), MAX_HEIGHT);
}

function Placeholder({ thumbHash }) {
  // Decoded in JavaScript, where a peer's malformed hash cannot crash the app.
  const uri = useMemo(() => thumbHashToDataURL(base64.decode(thumbHash)), [thumbHash]);
  return <Picture uri={uri} />;
}

function StoredPicture({ message, localPath }) {
  const { t } = useTranslation();
  const uri = usePictureUri(message.kind, localPath);
  return (
    <Touchable
      aria-label={t(`media.open.${message.kind}`)}
      className="flex-1"
      onPress={() => router.push(`/chats/${message.conversationId}/viewer?messageId=${message.id}`)}
    >
      <Picture uri={uri} />
    </Touchable>
  );
}

function CenterControl({ message, transfer }) {
  if (transfer.state === 'loading') return null;
  if (transfer.state !== 'ready') {
    return (
      <>
        <TransferButton transfer={transfer} tone="overlay" />
        <TransferChip message={message} transfer={transfer} />
      </>
    );
  }
  if (message.kind !== 'video') return null;
  return (
    <View
      pointerEvents="none"
      className="h-11 w-11 items-center justify-center rounded-full bg-overlay"
    >
      <Icon as={Play} color="white" />
    </View>
  );
}

function OverlayLabel({ icon, text }) {
  return (
    <View pointerEvents="none" className={`bg-overlay ${PILL_CLASSES}`}>
      {icon && <Icon as={icon} color="white" size={14} />}
      <Text variant="caption" color="white" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function PictureFooter({ message }) {
  const { formatDuration } = useFormat();
  const hasFailed = message.status === 'failed';
  return (
    <View pointerEvents="none" className="absolute inset-x-2 bottom-2 flex-row">
      {message.kind === 'video' && (
        <OverlayLabel icon={Video} text={formatDuration(message.details.durationSec)} />
      )}
      <View className="flex-1" />
      {!message.body && (
        <View className={`${hasFailed ? 'bg-error-container' : 'bg-overlay'} ${PILL_CLASSES}`}>
          <MessageMeta message={message} tone="overlay" />
        </View>
      )}
    </View>
  );
}

/** The bubble of a photo or a video. */
export function PictureBubble({ message, isContinuation }) {
  const transfer = useAttachment(message);
  const note = useTransferNote(transfer);
  const { attachment, state } = transfer;
  if (state === 'expired') {
    return <UnavailableBubble message={message} isContinuation={isContinuation} />;
  }
  const isStored = attachment?.downloadState === 'done';
  return (
    <Bubble
      message={message}
      isContinuation={isContinuation}
      widthClassName="w-64"
      className="overflow-hidden"
    >
      <View className="bg-surface-variant">
        <View className="absolute inset-0">
          {isStored && <StoredPicture message={message} localPath={attachment.localPath} />}
          {attachment && !isStored && <Placeholder thumbHash={message.details.thumbHash} />}
        </View>
        <View
          pointerEvents="box-none"
          className="items-center justify-center gap-1.5 px-2 py-9"
          style={{ minHeight: getPictureHeight(message.details) }}
        >
          <CenterControl message={message} transfer={transfer} />
          {note && <OverlayLabel text={note} />}
        </View>
        <PictureFooter message={message} />
      </View>
      {message.body ? (
        <View className="px-3 py-2">
          <MessageText message={message}>{message.body}</MessageText>
        </View>
      ) : null}
    </Bubble>
  );
}
