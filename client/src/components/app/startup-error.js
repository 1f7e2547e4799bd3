import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApiUrlError } from '../../api/api-url';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ThemeScope } from '../ui/theme';

export function StartupError({ error, onRetry }) {
  const { t } = useTranslation();
  const isMisconfigured = error instanceof ApiUrlError;
  return (
    <ThemeScope>
      <View className="flex-1 bg-background-list">
        <EmptyState
          sticker="sad"
          title={t('app.startupFailed')}
          description={t(isMisconfigured ? 'app.missingServer' : 'app.startupHint')}
        >
          {!isMisconfigured && <Button label={t('common.tryAgain')} onPress={onRetry} />}
        </EmptyState>
      </View>
    </ThemeScope>
  );
}
