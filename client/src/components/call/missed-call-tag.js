import { useTranslation } from 'react-i18next';

import { useMissedCallCount } from '../../hooks/use-missed-calls';
import { Tag } from '../ui/tag';

export function MissedCallTag() {
  const { t } = useTranslation();
  const count = useMissedCallCount();
  return count > 0 ? <Tag tone="error" label={t('calls.missedCount', { count })} /> : null;
}
