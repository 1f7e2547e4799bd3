import { Drawer } from 'expo-router/drawer';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DrawerContent } from '../../../src/components/app/drawer-content';
import { useTheme } from '../../../src/components/ui/theme';

const DRAWER_WIDTH = 316;
const MIN_SCRIM_WIDTH = 44;
// The negative margin puts the corners of the start side off screen, in either layout direction.
const PANEL_CLASSES = '-ms-7 flex-1 overflow-hidden rounded-sheet bg-surface ps-7';

export default function DrawerLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <Drawer
      drawerContent={({ navigation }) => (
        <View className={PANEL_CLASSES}>
          <DrawerContent navigation={navigation} />
        </View>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        // Hides the navigator's own panel, which has another radius.
        drawerStyle: {
          backgroundColor: 'transparent',
          width: Math.min(DRAWER_WIDTH, width - MIN_SCRIM_WIDTH),
        },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('chats.closeMenu'),
      }}
    />
  );
}
