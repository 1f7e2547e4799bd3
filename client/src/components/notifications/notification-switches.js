import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/use-permission';
import { useAdapters } from '../../hooks/use-runtime';
import { useSetting } from '../../hooks/use-setting';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { SwitchRow } from '../ui/switch';

function DeniedNotice() {
  const { t } = useTranslation(undefined, { keyPrefix: 'permissions' });
  const { system } = useAdapters();
  return (
    <>
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('notifications.title')}
        message={t('notifications.description')}
      />
      <Button icon={ExternalLink} label={t('openSettings')} onPress={system.openSettings} />
    </>
  );
}

/** The notification settings, or an explanation while the permission is denied. */
export function NotificationSwitches() {
  const { t } = useTranslation(undefined, { keyPrefix: 'notifications' });
  const permissionStatus = usePermission(useAdapters().notifications.permission);
  const [showNotifications, setShowNotifications] = useSetting('showNotifications');
  const [showPreviews, setShowPreviews] = useSetting('showNotificationPreviews');
  if (permissionStatus === 'denied') return <DeniedNotice />;
  return (
    <RowCard>
      <SwitchRow
        icon={Bell}
        label={t('show')}
        description={t('channel')}
        isOn={showNotifications}
        onChange={setShowNotifications}
      />
      {showNotifications && (
        <SwitchRow
          icon={Eye}
          label={t('previews')}
          description={t('previewsDescription')}
          isOn={showPreviews}
          onChange={setShowPreviews}
        />
      )}
    </RowCard>
  );
}
