import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/use-format';
import { useSetting } from '../../hooks/use-setting';
import { useBudgetSelector, useBudgetSummary } from '../../hooks/use-usage';
import { getDayKey } from '../../usage/periods';
import { Banner } from '../ui/banner';

/** Appears at 80% and again at 100% of each period's budget, until it is dismissed. */
export function BudgetNotice({ className }) {
  const { t } = useTranslation();
  const { formatBytes, formatDate, formatNumber } = useFormat();
  const [dismissedNoticeId, setDismissedNoticeId] = useSetting('dismissedBudgetNoticeId');
  const budget = useBudgetSummary();
  if (!budget || budget.level === 'normal') return null;
  const { level, limitBytes, usedBytes, period } = budget;
  const noticeId = [getDayKey(period.start), limitBytes, level].join();
  const values = {
    percent: formatNumber(Math.floor((100 * usedBytes) / limitBytes)),
    remaining: formatBytes(limitBytes - usedBytes),
    date: formatDate(period.end),
  };
  return (
    <Banner
      isVisible={noticeId !== dismissedNoticeId}
      tone="warning"
      icon={Gauge}
      title={t(`usage.budget.${level}.title`, values)}
      message={t(`usage.budget.${level}.message`, values)}
      action={{ label: t('common.gotIt'), onPress: () => setDismissedNoticeId(noticeId) }}
      className={className}
    />
  );
}

/** For a screen that already asks before it spends data. */
export function BudgetWarning({ className }) {
  const { t } = useTranslation();
  const isEnforced = useBudgetSelector((budget) => budget.isEnforced);
  return (
    <Banner
      isVisible={isEnforced}
      tone="warning"
      icon={Gauge}
      message={t('usage.budget.exhausted.title')}
      className={className}
    />
  );
}
