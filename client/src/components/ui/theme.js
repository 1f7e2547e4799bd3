import { vars } from 'nativewind';
import { createContext, use } from 'react';
import { useColorScheme, View } from 'react-native';

import palettes from '../../constants/colors.json';

function createTheme(scheme) {
  const colors = palettes[scheme];
  const variables = Object.entries(colors).map(([token, color]) => [`--${token}`, color]);
  return { scheme, colors, variables: vars(Object.fromEntries(variables)) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(null);

/** Returns `{ scheme, colors }`, for props that take a colour and not a class. */
export function useTheme() {
  return use(ThemeContext);
}

/** Provides the colour tokens of `scheme`, which defaults to the parent's and then the phone's. */
export function ThemeScope({ scheme, children }) {
  const parentScheme = useTheme()?.scheme;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[scheme ?? parentScheme ?? systemScheme];
  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={theme.variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
