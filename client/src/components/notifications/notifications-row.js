import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/use-permission';
import { useAdapters } from '../../hooks/use-runtime';
import { useSetting } from '../../hooks/use-setting';
import { MenuRow } from '../ui/card';

export function NotificationsRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'notifications' });
  const { get } = useAdapters().notifications.permission;
  const readOnlyPermission = useMemo(() => ({ get, request: get }), [get]);
  const isDenied = usePermission(readOnlyPermission) === 'denied';
  const [showNotifications] = useSetting('showNotifications');
  return (
    <MenuRow
      hasChevron
      icon={Bell}
      label={t('title')}
      value={t(showNotifications && !isDenied ? 'on' : 'off')}
      onPress={() => router.navigate('/settings/notifications')}
    />
  );
}
