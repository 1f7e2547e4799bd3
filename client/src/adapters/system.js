import { openSettings } from 'expo-linking';
import { Share } from 'react-native';

export const system = {
  openSettings: () => openSettings(),
  shareText: (message) => Share.share({ message }),
};
