import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 720;

/** Returns whether illustrations must give way so that the text and the controls fit. */
export function useIsShortScreen() {
  return useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
}
