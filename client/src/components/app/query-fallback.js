import { useTranslation } from 'react-i18next';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Spinner } from '../ui/spinner';

/** Replaces the content of a live query that is loading or has failed with `error`. */
export function QueryFallback({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return <Spinner className="flex-1" />;
  return (
    <EmptyState sticker="sad" title={t('app.renderFailed')} description={t('app.renderHint')}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
