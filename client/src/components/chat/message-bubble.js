import { useTranslation } from 'react-i18next';

import { Bubble } from './bubble';
import { MessageText } from './message-text';
import { LocationBubble } from '../location/location-bubble';
import { StickerBubble } from '../stickers/sticker-bubble';
import { VoiceBubble } from '../voice/voice-bubble';

function TextBubble({ message, isContinuation }) {
  return (
    <Bubble message={message} isContinuation={isContinuation}>
      <MessageText message={message}>{message.body}</MessageText>
    </Bubble>
  );
}

function UnsupportedBubble({ message, isContinuation }) {
  const { t } = useTranslation();
  return (
    <Bubble message={message} isContinuation={isContinuation}>
      <MessageText message={message} color="text-muted" className="italic">
        {t('conversation.unsupported')}
      </MessageText>
    </Bubble>
  );
}

const BUBBLES_BY_KIND = {
  text: TextBubble,
  voice: VoiceBubble,
  sticker: StickerBubble,
  location: LocationBubble,
  unsupported: UnsupportedBubble,
};

export function MessageBubble(props) {
  const KindBubble = BUBBLES_BY_KIND[props.message.kind];
  return <KindBubble {...props} />;
}
