import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DataSaverRow } from './data-saver-row';
import { SettingsSection } from './settings-page';
import { useFormat } from '../../hooks/use-format';
import { useStorageUsage } from '../../hooks/use-storage-usage';
import { MenuRow } from '../ui/card';
import { UsageRow } from '../usage/usage-links';

function summarizeAutoDownload({ autoDownloadCellular, autoDownloadWifi, treatWifiAsMetered }) {
  const isOnForWifi = treatWifiAsMetered ? autoDownloadCellular : autoDownloadWifi;
  if (autoDownloadCellular) return isOnForWifi ? 'on' : 'cellular';
  return isOnForWifi ? 'wifi' : 'off';
}

export function DataSection() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const { formatBytes } = useFormat();
  const autoDownloadSummary = useSelector((state) => summarizeAutoDownload(state.settings));
  const storageUsage = useStorageUsage().data;
  return (
    <SettingsSection label={t('data')}>
      <DataSaverRow />
      <MenuRow
        hasChevron
        icon={ArrowDownToLine}
        label={t('autoDownload.title')}
        value={t(`autoDownload.summary.${autoDownloadSummary}`)}
        onPress={() => router.navigate('/settings/auto-download')}
      />
      <UsageRow />
      <MenuRow
        hasChevron
        icon={HardDrive}
        label={t('storage.title')}
        value={storageUsage && formatBytes(storageUsage.totalBytes)}
        onPress={() => router.navigate('/settings/storage')}
      />
    </SettingsSection>
  );
}
