import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Text } from './text';
import { useFormat } from '../../hooks/use-format';
import { useAdapters } from '../../hooks/use-runtime';

/** Explains a denied `permission`, which names its texts under `permissions` in the language files. */
export function PermissionDenied({ permission, icon, note, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'permissions' });
  const { system } = useAdapters();
  const { formatNumber } = useFormat();
  const steps = [t('openSettings'), t(`${permission}.findStep`), t(`${permission}.allowStep`)];
  return (
    <>
      <EmptyState
        sticker="thinking"
        badgeIcon={icon}
        title={t(`${permission}.title`)}
        description={t(`${permission}.description`)}
      >
        <View className="gap-3 self-stretch rounded-card bg-surface-key p-4">
          {steps.map((step, index) => (
            <View key={step} className="flex-row items-center gap-3">
              <View className="min-h-[22px] min-w-[22px] items-center justify-center rounded-full bg-primary-container">
                <Text variant="caption" weight="700" color="on-primary-container">
                  {formatNumber(index + 1)}
                </Text>
              </View>
              <Text variant="small" className="shrink">
                {step}
              </Text>
            </View>
          ))}
        </View>
        {note ? (
          <Text variant="caption" color="text-muted">
            {note}
          </Text>
        ) : null}
      </EmptyState>
      <View className="gap-1 px-6 pb-4 pt-2">
        <Button icon={ExternalLink} label={t('openSettings')} onPress={system.openSettings} />
        {children}
      </View>
    </>
  );
}
