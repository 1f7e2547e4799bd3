import { View } from 'react-native';

import { useOpenLink } from '../../hooks/use-open-link';
import { splitLinks } from '../../utils/links';
import { getTextDirection } from '../../utils/text-direction';
import { Text } from '../ui/text';

function Link({ url, text, color }) {
  const openLink = useOpenLink();
  return (
    <Text role="link" color={color} className="underline" onPress={() => openLink(url)}>
      {text}
    </Text>
  );
}

/** A message's `text` in its own direction, with tappable links. `children` follow it inline. */
export function BodyText({ text, color, className, children }) {
  const direction = getTextDirection(text);
  const linkColor = color === 'text' ? 'primary' : color;
  // Android aligns text by the layout's `direction`, and iOS by `writingDirection`.
  return (
    <View style={{ direction }}>
      <Text color={color} className={className} style={{ writingDirection: direction }}>
        {splitLinks(text).map((segment, index) =>
          segment.url ? <Link key={index} {...segment} color={linkColor} /> : segment.text,
        )}
        {children}
      </Text>
    </View>
  );
}
