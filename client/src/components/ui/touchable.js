import { useState } from 'react';
import { Animated, Pressable } from 'react-native';

const PRESSED_OPACITY = 0.7;
const PRESS_TIMING = { duration: 80, useNativeDriver: true };

// NativeWind resolves `className` only on the element of a core component.
function StyledPressable(props) {
  return <Pressable {...props} />;
}

// Unlike a Reanimated style, an Animated.Value has no native counterpart until the first press.
const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

/** The base of every tappable element: it has a role and shows that it is pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  const [opacity] = useState(() => new Animated.Value(1));
  const animateOpacity = (toValue) =>
    Animated.timing(opacity, { ...PRESS_TIMING, toValue }).start();
  return (
    <AnimatedPressable
      role={role}
      style={[style, { opacity }]}
      onPressIn={() => animateOpacity(PRESSED_OPACITY)}
      onPressOut={() => animateOpacity(1)}
      {...props}
    />
  );
}
