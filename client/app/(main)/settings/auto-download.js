import Feather from 'lucide-react-native/icons/feather';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { AutoDownloadExamples } from '../../../src/components/settings/auto-download-examples';
import { AutoDownloadRule } from '../../../src/components/settings/auto-download-rule';
import { SettingsNote, SettingsPage } from '../../../src/components/settings/settings-page';
import { Banner } from '../../../src/components/ui/banner';
import { Card, RowCard } from '../../../src/components/ui/card';
import { SwitchRow } from '../../../src/components/ui/switch';
import { useFormat } from '../../../src/hooks/use-format';
import { useSetting } from '../../../src/hooks/use-setting';
import { DATA_SAVER_MAX_BYTES } from '../../../src/media/auto-download';

export default function AutoDownloadScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.autoDownload' });
  const { formatBytes } = useFormat();
  const [dataSaver] = useSetting('dataSaver');
  const [treatWifiAsMetered, setTreatWifiAsMetered] = useSetting('treatWifiAsMetered');
  return (
    <SettingsPage title={t('title')}>
      <SettingsNote text={t('description')} />
      <Card>
        <AutoDownloadRule
          icon={RadioTower}
          label={t('cellular')}
          enabledKey="autoDownloadCellular"
          maxBytesKey="autoDownloadCellularMaxBytes"
        />
      </Card>
      <RowCard>
        <SwitchRow
          icon={SatelliteDish}
          label={t('metered')}
          description={t('meteredDescription')}
          isOn={treatWifiAsMetered === true}
          onChange={setTreatWifiAsMetered}
        />
        {!treatWifiAsMetered && (
          <AutoDownloadRule
            icon={Wifi}
            label={t('wifi')}
            enabledKey="autoDownloadWifi"
            maxBytesKey="autoDownloadWifiMaxBytes"
          />
        )}
      </RowCard>
      <AutoDownloadExamples />
      <Banner
        isVisible={dataSaver}
        tone="data"
        icon={Feather}
        message={t('dataSaverNote', { size: formatBytes(DATA_SAVER_MAX_BYTES) })}
      />
    </SettingsPage>
  );
}
