import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Forward from 'lucide-react-native/icons/forward';
import LogOut from 'lucide-react-native/icons/log-out';
import Reply from 'lucide-react-native/icons/reply';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { I18nManager, View } from 'react-native';

import { useTheme } from './theme';

const DIRECTIONAL_GLYPHS = new Set([
  ArrowLeft,
  ChevronLeft,
  ChevronRight,
  ExternalLink,
  Forward,
  LogOut,
  Reply,
  Undo2,
]);
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative Lucide icon in a colour token. A right-to-left layout mirrors DIRECTIONAL_GLYPHS. */
export function Icon({ as: Glyph, color = 'text', size = 22, ...props }) {
  const { colors } = useTheme();
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_GLYPHS.has(Glyph);
  return (
    <View aria-hidden style={isMirrored ? MIRRORED_STYLE : undefined}>
      <Glyph color={colors[color]} size={size} {...props} />
    </View>
  );
}
