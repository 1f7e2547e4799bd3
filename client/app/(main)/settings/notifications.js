import { useTranslation } from 'react-i18next';

import { BackgroundDelivery } from '../../../src/components/notifications/background-delivery';
import { NotificationSwitches } from '../../../src/components/notifications/notification-switches';
import { SettingsPage } from '../../../src/components/settings/settings-page';

export default function NotificationsScreen() {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('notifications.title')}>
      <NotificationSwitches />
      <BackgroundDelivery />
    </SettingsPage>
  );
}
