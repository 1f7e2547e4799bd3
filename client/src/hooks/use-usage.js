import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useEmitterSelector } from './use-emitter-selector';
import { useAccountContext } from './use-runtime';
import { summarizeBudget, summarizeMonth } from '../usage/summaries';

export const DATA_USAGE_PATH = '/data-usage';

function useUsageSnapshot() {
  return useEmitterSelector(useAccountContext().usage, (usage) => usage.snapshot);
}

/** Returns the live result of summarizeMonth. */
export function useMonthSummary() {
  const snapshot = useUsageSnapshot();
  return useMemo(() => summarizeMonth(snapshot), [snapshot]);
}

/** Returns the live result of summarizeBudget. */
export function useBudgetSummary() {
  const settings = useSelector((state) => state.settings);
  return summarizeBudget(useUsageSnapshot(), settings);
}

/** Returns `selectValue(context.budget)`, and renders again when that value changes. */
export function useBudgetSelector(selectValue) {
  return useEmitterSelector(useAccountContext().budget, selectValue);
}
