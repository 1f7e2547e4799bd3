import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProfileForm } from '../../../src/components/profile/profile-form';
import { Header, navigateBack } from '../../../src/components/ui/header';
import { Screen } from '../../../src/components/ui/screen';
import { Text } from '../../../src/components/ui/text';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // On a slow link the user may have left before the save completes.
  function closeIfFocused() {
    if (navigation.isFocused()) navigateBack();
  }

  return (
    <Screen>
      <Header title={t('settings.editProfile')} />
      <ProfileForm submitLabel={t('settings.saveProfile')} onSaved={closeIfFocused}>
        <Text color="text-muted">{t('settings.profileDescription')}</Text>
      </ProfileForm>
    </Screen>
  );
}
