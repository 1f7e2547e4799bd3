import { Image } from 'expo-image';

import { useTheme } from '../ui/theme';

/** Fills its parent. White behind it keeps dark content on transparency readable in both themes. */
export function Picture({ uri, label = '', ...imageProps }) {
  const { colors } = useTheme();
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel={label}
      // A disk cache would keep a copy after the message is deleted.
      cachePolicy="memory"
      style={{ width: '100%', height: '100%', backgroundColor: colors.white }}
      {...imageProps}
    />
  );
}
