import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileForm } from './profile-form';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

/** Shown in place of every other screen until a new user has a name. */
export function ProfileSetup() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ProfileForm submitLabel={t('common.continue')}>
        <View className="gap-2 pt-14">
          <Text role="heading" variant="headline">
            {t('profile.setupTitle')}
          </Text>
          <Text color="text-muted">{t('profile.setupDescription')}</Text>
        </View>
      </ProfileForm>
    </Screen>
  );
}
