import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const TONES = {
  off: { fill: 'bg-surface-variant', color: 'text' },
  on: { fill: 'bg-text', color: 'background' },
  disabled: { fill: 'bg-surface-variant', color: 'outline' },
  accept: { fill: 'bg-success', color: 'white' },
  end: { fill: 'bg-call-end', color: 'white' },
};
const HANG_UP_STYLE = { transform: [{ rotate: '135deg' }] };

export function AcceptGlyph(props) {
  return <Phone {...props} fill={props.color} strokeWidth={0} />;
}

export function HangUpGlyph(props) {
  return (
    <View style={HANG_UP_STYLE}>
      <AcceptGlyph {...props} />
    </View>
  );
}

/** A round, labelled button. With `isOn`, it is a switch. */
export function CallControl({ icon, label, tone, isOn, isLarge = false, disabled, onPress }) {
  const stateTone = isOn ? 'on' : 'off';
  const { fill, color } = TONES[disabled ? 'disabled' : (tone ?? stateTone)];
  const size = isLarge ? 'w-[76px]' : 'w-14 max-w-[92%]';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      disabled={disabled}
      className="flex-1 items-center gap-2"
      onPress={() => onPress()}
    >
      <View className={`aspect-square items-center justify-center rounded-full ${size} ${fill}`}>
        <Icon as={icon} color={color} size={isLarge ? 30 : 24} />
      </View>
      <Text
        variant={isLarge ? 'small' : 'caption'}
        weight="500"
        color={disabled ? 'text-muted' : 'text'}
        adjustsFontSizeToFit
        numberOfLines={isLarge ? 2 : 1}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
