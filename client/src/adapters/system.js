import { openSettings } from 'expo-linking';
import { Appearance, Share } from 'react-native';

export const system = {
  openSettings: () => openSettings(),
  /** Themes the system's own views in the app. A `scheme` of null follows the phone. */
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
  shareText: (message) => Share.share({ message }),
};
