import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 720;

/** Returns whether the screen, for the user's text size, needs a compact layout. */
export function useIsShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_FULL_LAYOUT_HEIGHT;
}
