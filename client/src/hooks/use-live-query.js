import { useEffect, useState } from 'react';

import { useAccountContext } from './use-runtime';

/**
 * Returns `{ data, error }` from `query(database)`, which runs again after each commit to one of
 * `tables`. Both parameters must be stable. `data` is undefined until the first result.
 */
export function useLiveQuery(query, tables) {
  const { database } = useAccountContext();
  const [result, setResult] = useState({});

  useEffect(() => {
    let isSubscribed = true;
    let isRunning = false;
    let isStale = false;

    // Commits that arrive during a run share one further run.
    async function refreshResult() {
      isStale = true;
      if (isRunning) return;
      isRunning = true;
      while (isStale && isSubscribed) {
        isStale = false;
        const nextResult = await query(database).then(
          (data) => ({ data }),
          (error) => ({ error }),
        );
        if (isSubscribed) setResult(nextResult);
      }
      isRunning = false;
    }

    function handleChange(changedTables) {
      if (tables.some((table) => changedTables.has(table))) refreshResult();
    }

    database.on('change', handleChange);
    refreshResult();
    return () => {
      isSubscribed = false;
      database.off('change', handleChange);
    };
  }, [database, query, tables]);

  return result;
}
