import { createContext, use } from 'react';

export const RuntimeContext = createContext(null);
export const AccountContext = createContext(null);

export function useAdapters() {
  return use(RuntimeContext).adapters;
}

export function useAccount() {
  return use(RuntimeContext).account;
}

/** Returns the signed-in user's `context`. Available in the (main) route group. */
export function useAccountContext() {
  return use(AccountContext);
}
