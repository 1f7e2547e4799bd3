import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isForeground)` now and on each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    const handleChange = (state) => listener(state === 'active');
    const subscription = AppState.addEventListener('change', handleChange);
    handleChange(AppState.currentState);
    return () => subscription.remove();
  },
};
