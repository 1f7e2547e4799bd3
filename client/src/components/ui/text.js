import { Text as NativeText } from 'react-native';

import { useTheme } from './theme';

export const TEXT_STYLES = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '700', letterSpacing: -1 },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  preview: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
};

export const TABULAR_DIGITS_STYLE = { fontVariant: ['tabular-nums'] };

/** Text in one of TEXT_STYLES. `color` is a colour token. */
export function Text({ variant = 'body', color = 'text', weight, style, ...props }) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const fontWeight = weight ?? textStyle.fontWeight;
  return <NativeText style={[textStyle, { color: colors[color], fontWeight }, style]} {...props} />;
}
