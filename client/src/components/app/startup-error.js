import { useTranslation } from 'react-i18next';

import { ErrorScreen } from './error-screen';
import { ApiUrlError } from '../../api/api-url';

export function StartupError({ error, onRetry }) {
  const { t } = useTranslation();
  const title = t('app.startupFailed');
  if (error instanceof ApiUrlError) {
    return <ErrorScreen title={title} description={t('app.missingServer')} />;
  }
  return <ErrorScreen title={title} description={t('app.startupHint')} onRetry={onRetry} />;
}
