import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { SettingsSection } from './settings-page';
import { useFormat } from '../../hooks/use-format';
import { useBlockedContacts, useVerifiableContacts } from '../../hooks/use-stored-contacts';
import { MenuRow } from '../ui/card';

export function PrivacySection() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const verifiedContacts = useVerifiableContacts().data?.filter((contact) => contact.verifiedKey);
  const blockedContacts = useBlockedContacts().data;
  return (
    <SettingsSection label={t('settings.privacy')}>
      <MenuRow
        hasChevron
        icon={ShieldCheck}
        label={t('safetyNumber.listTitle')}
        value={
          verifiedContacts && t('safetyNumber.verifiedCount', { count: verifiedContacts.length })
        }
        onPress={() => router.navigate('/settings/safety-numbers')}
      />
      <MenuRow
        hasChevron
        icon={Ban}
        label={t('blocking.listTitle')}
        value={blockedContacts && formatNumber(blockedContacts.length)}
        onPress={() => router.navigate('/settings/blocked')}
      />
    </SettingsSection>
  );
}
