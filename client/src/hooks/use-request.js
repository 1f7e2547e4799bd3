import { useCallback, useEffect, useState } from 'react';

import { useAccountContext } from './use-runtime';

/**
 * Returns `{ value, error, retry }` for the memoized function `request`, or for none if it is null.
 * Both are null while it runs. A request that got no response is repeated on reconnect.
 */
export function useRequest(request) {
  const { connection } = useAccountContext();
  const [result, setResult] = useState({});
  const isSettled = result.request === request;
  const { value = null, error = null } = isSettled ? result : {};
  const retry = useCallback(() => setResult({}), []);

  useEffect(() => {
    if (!request || isSettled) return undefined;
    let isCurrent = true;
    request().then(
      (response) => isCurrent && setResult({ request, value: response }),
      (reason) => isCurrent && setResult({ request, error: reason }),
    );
    return () => {
      isCurrent = false;
    };
  }, [request, isSettled]);

  useEffect(() => {
    if (error?.code !== 'network') return undefined;
    connection.on('connect', retry);
    return () => connection.off('connect', retry);
  }, [connection, error, retry]);

  return { value, error, retry };
}
