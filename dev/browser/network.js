import { overrides } from './overrides';

export const network = {
  subscribe(listener) {
    const notifyListener = () =>
      listener({
        isConnected: navigator.onLine,
        type: 'wifi',
        isExpensive: false,
        ...overrides.network,
      });
    const subscription = new AbortController();
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};
