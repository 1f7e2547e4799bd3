import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ThemeScope } from '../ui/theme';

/** Replaces the whole app, so it depends on no provider. */
export function ErrorScreen({ title, description, onRetry }) {
  const { t } = useTranslation();
  return (
    <ThemeScope>
      <View className="flex-1 bg-background-list">
        <EmptyState sticker="sad" title={title} description={description}>
          {onRetry && <Button label={t('common.tryAgain')} onPress={onRetry} />}
        </EmptyState>
      </View>
    </ThemeScope>
  );
}
