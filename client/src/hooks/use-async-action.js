import { useRef, useState } from 'react';

/** Tracks a user's asynchronous `action`. `run` never rejects, and ignores a second tap. */
export function useAsyncAction(action) {
  const [state, setState] = useState({ isPending: false, error: null });
  const isRunning = useRef(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...args);
      setState({ isPending: false, error: null });
    } catch (error) {
      setState({ isPending: false, error });
    } finally {
      isRunning.current = false;
    }
  }

  const clearError = () => setState((current) => ({ ...current, error: null }));

  return { ...state, run, clearError };
}
