import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_WIDTH = 375;

/** Returns whether the screen, for the user's text size, needs a stacked layout. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < MIN_FULL_LAYOUT_WIDTH;
}
