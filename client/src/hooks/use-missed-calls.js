import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { countUnseenMissedCalls, markMissedCallsSeen } from '../db/missed-calls';

const TABLES = ['calls'];

/** Returns the number of missed calls that the Calls screen has not shown yet. */
export function useMissedCallCount() {
  return useLiveQuery(countUnseenMissedCalls, TABLES).data ?? 0;
}

/** Marks missed calls as seen while the calling screen has the focus. */
export function useMarkMissedCallsSeen() {
  const { database, tasks } = useAccountContext();
  const missedCount = useMissedCallCount();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && missedCount > 0) tasks.run(() => markMissedCallsSeen(database));
  }, [database, isFocused, missedCount, tasks]);
}
