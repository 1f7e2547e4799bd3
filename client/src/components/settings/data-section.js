import { useTranslation } from 'react-i18next';

import { DataSaverRow } from './data-saver-row';
import { SettingsSection } from './settings-page';

export function DataSection() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  return (
    <SettingsSection label={t('data')}>
      <DataSaverRow />
    </SettingsSection>
  );
}
