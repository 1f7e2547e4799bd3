import Constants from 'expo-constants';
import { router } from 'expo-router';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationsRow } from '../../../src/components/notifications/notifications-row';
import { AppearanceRow } from '../../../src/components/settings/appearance-row';
import { DataSection } from '../../../src/components/settings/data-section';
import { LanguageRow } from '../../../src/components/settings/language-row';
import { PrivacySection } from '../../../src/components/settings/privacy-section';
import { ProfileCard } from '../../../src/components/settings/profile-card';
import { SettingsPage, SettingsSection } from '../../../src/components/settings/settings-page';
import { SignOutRow } from '../../../src/components/settings/sign-out-row';
import { Logo } from '../../../src/components/ui/artwork';
import { MenuRow, RowCard } from '../../../src/components/ui/card';
import { Text } from '../../../src/components/ui/text';

export default function SettingsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  return (
    <SettingsPage title={t('title')}>
      <ProfileCard />
      <DataSection />
      <PrivacySection />
      <SettingsSection label={t('app')}>
        <NotificationsRow />
        <AppearanceRow />
        <LanguageRow />
      </SettingsSection>
      <RowCard className="mt-3">
        <SignOutRow />
        <MenuRow
          isDestructive
          icon={UserRoundX}
          label={t('deleteAccount.title')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </RowCard>
      <View className="mt-1 flex-row items-center justify-center gap-1.5">
        <Logo size={18} />
        <Text variant="caption" color="text-muted">
          {t('version', { version: Constants.expoConfig.version })}
        </Text>
      </View>
    </SettingsPage>
  );
}
