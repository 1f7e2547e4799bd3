import { useState } from 'react';
import { I18nManager, View } from 'react-native';

import { BodyText } from './body-text';
import { getBubbleAppearance } from './bubble';
import { MessageMeta } from './message-meta';
import { getTextDirection } from '../../utils/text-direction';

const ESTIMATED_META_WIDTH = 60;
const META_GAP = 8;

/** Android gives each paragraph its own direction, and iOS one to the whole text. */
function endsInLayoutDirection(text) {
  const layoutDirection = I18nManager.isRTL ? 'rtl' : 'ltr';
  const lastParagraph = text.slice(text.lastIndexOf('\n') + 1);
  return [text, lastParagraph].every((part) => getTextDirection(part) === layoutDirection);
}

/**
 * The string `children` as a bubble's text. An inline spacer lets the time and status share its
 * last line if they fit. They get a line of their own if that line starts on their side.
 */
export function MessageText({ message, children: text, ...textProps }) {
  const [metaWidth, setMetaWidth] = useState(ESTIMATED_META_WIDTH);
  const { textColor, tone } = getBubbleAppearance(message);
  const isMetaInline = endsInLayoutDirection(text);
  return (
    <View>
      <BodyText text={text} color={textColor} {...textProps}>
        {isMetaInline && <View style={{ width: metaWidth + META_GAP, height: 1 }} />}
      </BodyText>
      <View
        className={isMetaInline ? 'absolute bottom-px end-0' : 'mt-0.5 self-end'}
        onLayout={(event) => setMetaWidth(event.nativeEvent.layout.width)}
      >
        <MessageMeta message={message} tone={tone} />
      </View>
    </View>
  );
}
