import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTransferSelector } from '../../hooks/use-attachment';
import { useSetting } from '../../hooks/use-setting';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

/** Asks whether the Wi-Fi is metered, where the system cannot tell and a download is waiting. */
export function MeteredWifiPrompt() {
  const { t } = useTranslation(undefined, { keyPrefix: 'media.wifi' });
  const [, saveChoice] = useSetting('treatWifiAsMetered');
  const needsWifiChoice = useTransferSelector((transfers) => transfers.needsWifiChoice);
  if (!needsWifiChoice) return null;
  return (
    <View role="alert" className="mx-3 mt-2 gap-1 rounded-card bg-surface p-4">
      <Text weight="600">{t('title')}</Text>
      <Text variant="small" color="text-muted">
        {t('description')}
      </Text>
      <View className="mt-2 flex-row gap-2">
        <Button
          isCompact
          variant="tonal"
          className="flex-1"
          label={t('metered')}
          onPress={() => saveChoice(true)}
        />
        <Button
          isCompact
          variant="tonal"
          className="flex-1"
          label={t('unmetered')}
          onPress={() => saveChoice(false)}
        />
      </View>
    </View>
  );
}
