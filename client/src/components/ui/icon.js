import { I18nManager, View } from 'react-native';

import { useTheme } from './theme';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative Lucide icon in a colour token. `isDirectional` mirrors it in right-to-left layouts. */
export function Icon({ as: Glyph, color = 'text', size = 22, isDirectional = false, ...props }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={isDirectional && I18nManager.isRTL ? MIRRORED_STYLE : undefined}>
      <Glyph color={colors[color]} size={size} {...props} />
    </View>
  );
}
