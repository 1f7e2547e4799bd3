import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Header, navigateBack } from '../ui/header';
import { Screen } from '../ui/screen';

/** Replaces the screen named `title` when the server has no carrier. */
export function DialOutDisabled({ title }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={title} />
      <EmptyState
        sticker="sleepy"
        badgeIcon={PhoneOff}
        title={t('dialOut.disabledTitle')}
        description={t('dialOut.disabledDescription')}
      >
        <Button label={t('common.gotIt')} onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
