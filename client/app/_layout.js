import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';

import { NavigationTheme } from '../src/components/app/navigation-theme';

export default function RootLayout() {
  const isSignedIn = useSelector((state) => state.account.isSignedIn);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <NavigationTheme>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(main)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
        </NavigationTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
