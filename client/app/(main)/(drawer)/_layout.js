import { Drawer } from 'expo-router/drawer';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DrawerContent } from '../../../src/components/app/drawer-content';
import { useTheme } from '../../../src/components/ui/theme';

const DRAWER_WIDTH = 316;
const MIN_SCRIM_WIDTH = 44;
const DRAWER_SHAPE = { borderTopEndRadius: 28, borderBottomEndRadius: 28, overflow: 'hidden' };

export default function DrawerLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <Drawer
      drawerContent={({ navigation }) => <DrawerContent navigation={navigation} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: [DRAWER_SHAPE, { width: Math.min(DRAWER_WIDTH, width - MIN_SCRIM_WIDTH) }],
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('chats.closeMenu'),
      }}
    />
  );
}
