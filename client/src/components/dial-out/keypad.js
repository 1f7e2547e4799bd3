import { selectionAsync } from 'expo-haptics';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../ui/icon';
import { LEFT_TO_RIGHT_STYLE, Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const DIGIT_ROWS = ['123', '456', '789'];
const LETTERS = {
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
};
// On a shorter screen the keys lose their letters, so that the number stays in view.
const MIN_FULL_KEYPAD_SCREEN_HEIGHT = 760;
const SYMBOL_STYLE = { fontSize: 26, lineHeight: 30 };
const LETTERS_STYLE = { letterSpacing: 1 };

/** Shows `symbol` or `icon`. `onPress` receives the symbol. */
export function Key({ symbol, letters, icon, label = symbol, onPress, onLongPress }) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < MIN_FULL_KEYPAD_SCREEN_HEIGHT * Math.max(1, fontScale);
  const size = isCompact ? 'min-h-11' : 'min-h-[60px]';

  function handlePress() {
    selectionAsync();
    onPress(symbol);
  }

  return (
    <Touchable
      aria-label={label}
      className={`flex-1 items-center justify-center rounded-card bg-surface-key ${size}`}
      onPress={handlePress}
      onLongPress={onLongPress}
    >
      {icon ? (
        <Icon as={icon} size={24} />
      ) : (
        <Text weight="500" style={SYMBOL_STYLE}>
          {symbol}
        </Text>
      )}
      {letters !== undefined && !isCompact && (
        <Text
          variant="caption"
          weight="600"
          color="text-muted"
          className="min-h-4"
          style={LETTERS_STYLE}
        >
          {letters}
        </Text>
      )}
    </Touchable>
  );
}

/** The ten digits, with the Keys `leftKey` and `rightKey` beside the zero. */
export function Keypad({ leftKey, rightKey, onPressDigit }) {
  return (
    <View className="gap-2 self-stretch" style={LEFT_TO_RIGHT_STYLE}>
      {DIGIT_ROWS.map((row) => (
        <View key={row} className="flex-row gap-2">
          {[...row].map((digit) => (
            <Key key={digit} symbol={digit} letters={LETTERS[digit] ?? ''} onPress={onPressDigit} />
          ))}
        </View>
      ))}
      <View className="flex-row gap-2">
        {leftKey}
        <Key symbol="0" onPress={onPressDigit} />
        {rightKey}
      </View>
    </View>
  );
}
