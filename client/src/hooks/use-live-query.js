import { useEffect, useState } from 'react';

import { useAccountContext } from './use-runtime';
import { coalesceRuns } from '../utils/coalesce-runs';

/**
 * Returns `{ data, error, retry }` from `query(database)`, which runs again after each commit to one
 * of `tables`. All parameters must be stable. `data` is undefined until the first result. A result
 * for which `isEqual(previousData, data)` holds causes no render.
 */
export function useLiveQuery(query, tables, isEqual) {
  const { database } = useAccountContext();
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isSubscribed = true;
    const refreshResult = coalesceRuns(async () => {
      if (!isSubscribed) return;
      const nextResult = await query(database).then(
        (data) => ({ data }),
        (error) => ({ error }),
      );
      if (!isSubscribed) return;
      const isUnchanged = ({ data }) => data !== undefined && isEqual?.(data, nextResult.data);
      setResult((previous) => (isUnchanged(previous) ? previous : nextResult));
    });

    function handleChange(changedTables) {
      if (tables.some((table) => changedTables.has(table))) refreshResult();
    }

    database.on('change', handleChange);
    refreshResult();
    return () => {
      isSubscribed = false;
      database.off('change', handleChange);
    };
  }, [database, query, tables, isEqual, attemptCount]);

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}
