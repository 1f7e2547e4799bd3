import { Appearance, Dimensions } from 'react-native';

import { overrides } from './overrides';

/** Reports the colour scheme and the font scale as a phone does. Call it before the first render. */
export function emulateDisplaySettings() {
  // Chromium drops the change event of a MediaQueryList whose `matches` was read just before it.
  Appearance.getColorScheme = () =>
    window.matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';

  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = overrides.fontScale ?? 1;
  });
}
