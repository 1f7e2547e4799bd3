import { useTranslation } from 'react-i18next';

import { Bubble } from './bubble';
import { MessageText } from './message-text';
import { DocumentBubble } from '../media/document-bubble';
import { PictureBubble } from '../media/picture-bubble';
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
  image: PictureBubble,
  video: PictureBubble,
  document: DocumentBubble,
  voice: VoiceBubble,
  sticker: StickerBubble,
  location: LocationBubble,
  unsupported: UnsupportedBubble,
};

export function MessageBubble(props) {
  const KindBubble = BUBBLES_BY_KIND[props.message.kind];
  return <KindBubble {...props} />;
}
