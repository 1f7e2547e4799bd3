import { useCallback, useMemo } from 'react';

import { useEmitterSelector } from './use-emitter-selector';
import { useRequest } from './use-request';
import { useAccountContext } from './use-runtime';
import { fetchRate } from '../api/pstn';

/** Returns the CreditAccount's snapshot without using data. `credit` is null until it is loaded. */
export function useCachedCredit() {
  return useEmitterSelector(useAccountContext().creditAccount, ({ snapshot }) => snapshot);
}

/** As useCachedCredit, but refreshes the credit on mount, and adds `error` and `retry`. */
export function useCredit() {
  const { creditAccount } = useAccountContext();
  const request = useCallback(() => creditAccount.refreshCredit(), [creditAccount]);
  const { error, retry } = useRequest(request);
  return { ...useCachedCredit(), error, retry };
}

/** Returns `{ rate, error, retry }` for `phoneE164`, which may be null. */
export function useRate(phoneE164) {
  const { http } = useAccountContext();
  const request = useMemo(() => phoneE164 && (() => fetchRate(http, phoneE164)), [http, phoneE164]);
  const { value: rate, error, retry } = useRequest(request);
  return { rate, error, retry };
}
