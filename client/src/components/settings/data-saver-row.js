import Feather from 'lucide-react-native/icons/feather';
import { useTranslation } from 'react-i18next';

import { useSetting } from '../../hooks/use-setting';
import { SwitchRow } from '../ui/switch';

export function DataSaverRow() {
  const { t } = useTranslation();
  const [dataSaver, setDataSaver] = useSetting('dataSaver');
  return (
    <SwitchRow
      icon={Feather}
      label={t('settings.dataSaver')}
      description={t('settings.dataSaverDescription')}
      isOn={dataSaver}
      onChange={setDataSaver}
    />
  );
}
