import { useState } from 'react';
import { View } from 'react-native';

import { getBubbleAppearance } from './bubble';
import { MessageMeta } from './message-meta';
import { Text } from '../ui/text';

const ESTIMATED_META_WIDTH = 60;
const META_GAP = 8;

/** A bubble's text. An inline spacer lets the time and status share its last line if they fit. */
export function MessageText({ message, children, ...textProps }) {
  const [metaWidth, setMetaWidth] = useState(ESTIMATED_META_WIDTH);
  const { textColor, tone } = getBubbleAppearance(message);
  return (
    <View>
      <Text color={textColor} {...textProps}>
        {children}
        <View style={{ width: metaWidth + META_GAP, height: 1 }} />
      </Text>
      <View
        className="absolute bottom-px end-0"
        onLayout={(event) => setMetaWidth(event.nativeEvent.layout.width)}
      >
        <MessageMeta message={message} tone={tone} />
      </View>
    </View>
  );
}
