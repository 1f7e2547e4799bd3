import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyNumberCard } from './safety-number-card';
import { SafetyNumberScanner } from './safety-number-scanner';
import { getContactFirstName } from '../../contacts/names';
import { getSafetyNumber } from '../../contacts/verification';
import { setKeyVerified } from '../../db/contacts';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

/** Shows the safety number of `contact`, and verifies it by a scan or by the user's comparison. */
export function SafetyNumberCheck({ contact }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'safetyNumber' });
  const { database, identity } = useAccountContext();
  const [isScanning, setIsScanning] = useState(false);
  const [hasMismatch, setHasMismatch] = useState(false);
  const safetyNumber = getSafetyNumber(identity, contact);
  const name = getContactFirstName(contact);

  const saveVerification = useAsyncAction(async (isVerified) => {
    await setKeyVerified(database, contact, isVerified);
    if (!isVerified) return;
    setHasMismatch(false);
    notificationAsync(NotificationFeedbackType.Success);
  });

  function handleScan(isMatch) {
    setIsScanning(false);
    setHasMismatch(!isMatch);
    saveVerification.run(isMatch);
  }

  return (
    <>
      <Banner
        isVisible={hasMismatch}
        tone="error"
        title={t('mismatchTitle')}
        message={t('mismatch', { name })}
      />
      <SafetyNumberCard contact={contact} safetyNumber={safetyNumber} />
      <Text variant="small" color="text-muted" className="grow px-4 py-1 text-center">
        {t(contact.verifiedKey ? 'verifiedDescription' : 'description', { name })}
      </Text>
      <ErrorBanner error={saveVerification.error} />
      <Button
        variant="tonal"
        icon={ScanLine}
        label={t('scan', { name })}
        onPress={() => setIsScanning(true)}
      />
      {contact.verifiedKey ? (
        <Button variant="text" label={t('clear')} onPress={() => saveVerification.run(false)} />
      ) : (
        <Button icon={ShieldCheck} label={t('mark')} onPress={() => saveVerification.run(true)} />
      )}
      {isScanning && (
        <SafetyNumberScanner
          name={name}
          safetyNumber={safetyNumber}
          onScan={handleScan}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
