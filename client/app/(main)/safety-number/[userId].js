import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyNumberCheck } from '../../../src/components/privacy/safety-number-check';
import { SettingsPage } from '../../../src/components/settings/settings-page';
import { Spinner } from '../../../src/components/ui/spinner';
import { useAccountContext } from '../../../src/hooks/use-runtime';
import { useContact } from '../../../src/hooks/use-stored-contacts';

export default function SafetyNumberScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams();
  const { directory, tasks } = useAccountContext();
  const contact = useContact(userId);

  // After the contact reinstalls, the stored key would give a mismatch that looks like an attack.
  useEffect(() => {
    tasks.run(() => directory.refreshProfiles([userId]));
  }, [directory, tasks, userId]);

  if (contact === null) return <Redirect href="/" />;
  return (
    <SettingsPage title={t('safetyNumber.title')}>
      {contact ? <SafetyNumberCheck contact={contact} /> : <Spinner className="flex-1" />}
    </SettingsPage>
  );
}
