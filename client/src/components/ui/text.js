import { I18nManager, Text as NativeText } from 'react-native';

import { useTheme } from './theme';
import { isolateText } from '../../utils/bidi-isolation';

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

/** For a View whose digits read from left to right in every language, such as a keypad or a code. */
export const LEFT_TO_RIGHT_STYLE = { direction: 'ltr' };

// Letter spacing breaks the joins between Arabic letters.
const RTL_STYLE = { letterSpacing: 0 };
const DIAL_STRING_PATTERN = /^[\d+*#(][\d+*#() ./-]*$/;

/** A right-to-left paragraph would reverse the groups of a phone number. */
function isolateDialString(children) {
  const isDialString = typeof children === 'string' && DIAL_STRING_PATTERN.test(children);
  return isDialString ? isolateText(children) : children;
}

/** Text in one of TEXT_STYLES. `color` is a colour token. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  className = '',
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const fontWeight = weight ?? textStyle.fontWeight;
  const { isRTL } = I18nManager;
  // React Native mirrors `text-left` with the layout. iOS does not mirror the default alignment.
  return (
    <NativeText
      className={`text-left ${className}`}
      style={[textStyle, isRTL && RTL_STYLE, { color: colors[color], fontWeight }, style]}
      {...props}
    >
      {isRTL ? isolateDialString(children) : children}
    </NativeText>
  );
}
