import { getLocales } from 'expo-localization';
import { AppRegistry, I18nManager, View } from 'react-native';

import { mirrorScrollOffsets } from './horizontal-scrolling';

const DIRECTION_STORAGE_KEY = 'layoutDirection';
const ROOT_STYLE = { flex: 1 };

const layoutDirection = window.localStorage.getItem(DIRECTION_STORAGE_KEY) ?? 'ltr';

function DirectionRoot({ children }) {
  return (
    <View dir={layoutDirection} style={ROOT_STYLE}>
      {children}
    </View>
  );
}

/** Applies the saved direction, as a phone does at launch. react-native-web's I18nManager is a stub. */
export function applyLayoutDirection() {
  const constants = { isRTL: layoutDirection === 'rtl' };
  Object.assign(I18nManager, constants, { getConstants: () => constants });
  if (constants.isRTL) mirrorScrollOffsets();
  // Modals render outside the root view.
  document.documentElement.dir = layoutDirection;
  AppRegistry.setWrapperComponentProvider(() => DirectionRoot);
}

export const localization = {
  getLocales,
  layoutDirection,
  saveLayoutDirection: (direction) => window.localStorage.setItem(DIRECTION_STORAGE_KEY, direction),
  // A phone restarts at its first screen.
  reloadApp: () => window.location.replace('/'),
};
