import { router } from 'expo-router';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Grip from 'lucide-react-native/icons/grip';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DATA_USAGE_PATH } from '../../hooks/use-usage';
import { MissedCallTag } from '../call/missed-call-tag';
import { BalanceLabel } from '../dial-out/balance-label';
import { ProfileSummary } from '../profile/profile-summary';
import { Logo } from '../ui/artwork';
import { Icon } from '../ui/icon';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { DrawerDataCard } from '../usage/drawer-data-card';

function DrawerLink({ icon, label, isSelected = false, trailing, onPress }) {
  const fill = isSelected ? 'bg-primary-container' : 'bg-surface';
  return (
    <Touchable
      className={`min-h-[52px] flex-row items-center gap-3 rounded-2xl px-4 ${fill}`}
      onPress={onPress}
    >
      <Icon as={icon} color={isSelected ? 'on-primary-container' : 'text-muted'} />
      <Text
        weight={isSelected ? '600' : '500'}
        color={isSelected ? 'on-primary-container' : 'text'}
        className="flex-1"
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

export function DrawerContent({ navigation }) {
  const { t } = useTranslation();

  function openScreen(href) {
    navigation.closeDrawer();
    router.navigate(href);
  }

  return (
    <Screen className="bg-surface">
      <ScrollView contentContainerClassName="grow gap-1 px-4 pt-5">
        <ProfileSummary className="mb-4" />
        <DrawerDataCard onOpenUsage={() => openScreen(DATA_USAGE_PATH)} />
        <DrawerLink
          isSelected
          icon={MessageCircle}
          label={t('chats.title')}
          onPress={() => navigation.closeDrawer()}
        />
        <DrawerLink
          icon={Phone}
          label={t('calls.title')}
          trailing={<MissedCallTag />}
          onPress={() => openScreen('/calls')}
        />
        <DrawerLink
          icon={Grip}
          label={t('dialOut.title')}
          trailing={<BalanceLabel />}
          onPress={() => openScreen('/dial-out')}
        />
        <DrawerLink
          icon={ChartNoAxesColumn}
          label={t('usage.title')}
          onPress={() => openScreen(DATA_USAGE_PATH)}
        />
        <DrawerLink
          icon={Settings}
          label={t('settings.title')}
          onPress={() => openScreen('/settings')}
        />
        <View className="mt-auto flex-row items-center gap-2.5 px-2 py-4">
          <Logo size={32} />
          <View className="flex-1">
            <Text variant="small" weight="600">
              {t('app.name')}
            </Text>
            <Text variant="caption" color="text-muted">
              {t('app.tagline')}
            </Text>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
