import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { ProfileSummary } from '../profile/profile-summary';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

export function ProfileCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <Touchable
        aria-label={t('settings.editProfile')}
        onPress={() => router.navigate('/settings/profile')}
      >
        <ProfileSummary className="px-4 py-3.5">
          <Icon as={ChevronRight} color="text-muted" size={18} />
        </ProfileSummary>
      </Touchable>
    </Card>
  );
}
