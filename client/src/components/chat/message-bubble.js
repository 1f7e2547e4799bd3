import { useTranslation } from 'react-i18next';

import { Bubble, getBubbleAppearance } from './bubble';
import { isReplyOrForward } from './bubble-header';
import { describeMessage } from './describe-message';
import { MessageText } from './message-text';
import { STATUS_TONES } from './status-icon';
import { LocationBubble } from '../location/location-bubble';
import { DocumentBubble } from '../media/document-bubble';
import { PictureBubble } from '../media/picture-bubble';
import { StickerBubble } from '../stickers/sticker-bubble';
import { VoiceBubble } from '../voice/voice-bubble';

function TextBubble({ message, isContinuation }) {
  return (
    <Bubble message={message} isContinuation={isContinuation}>
      <MessageText message={message}>{message.body}</MessageText>
    </Bubble>
  );
}

function PlaceholderBubble({ message, isContinuation }) {
  const { t } = useTranslation();
  const { color } = STATUS_TONES[getBubbleAppearance(message).tone];
  return (
    <Bubble message={message} isContinuation={isContinuation}>
      <MessageText message={message} color={color} className="italic">
        {describeMessage(t, message)}
      </MessageText>
    </Bubble>
  );
}

function FramedStickerBubble({ message }) {
  return (
    <Bubble message={message}>
      <StickerBubble message={message} />
    </Bubble>
  );
}

const BUBBLES_BY_KIND = {
  text: TextBubble,
  image: PictureBubble,
  video: PictureBubble,
  document: DocumentBubble,
  voice: VoiceBubble,
  sticker: FramedStickerBubble,
  location: LocationBubble,
  unsupported: PlaceholderBubble,
  deleted: PlaceholderBubble,
};

/** A sticker has a Bubble only to hold a quote or the Forwarded label. */
export function isFrameless(message) {
  return message.kind === 'sticker' && !isReplyOrForward(message);
}

export function MessageBubble(props) {
  if (isFrameless(props.message)) return <StickerBubble {...props} />;
  const KindBubble = BUBBLES_BY_KIND[props.message.kind];
  return <KindBubble {...props} />;
}
