import { I18nManager, TextInput } from 'react-native';

import { TEXT_STYLES } from './text';
import { useTheme } from './theme';

// Unlike that of a Text, this alignment is not mirrored with the layout.
const RTL_STYLE = { textAlign: 'right' };

/** A TextInput in the theme's colours, without a frame. */
export function Input({ style, ...props }) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors['text-muted']}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      style={[
        { color: colors.text, fontSize: TEXT_STYLES.body.fontSize },
        I18nManager.isRTL && RTL_STYLE,
        style,
      ]}
      {...props}
    />
  );
}
