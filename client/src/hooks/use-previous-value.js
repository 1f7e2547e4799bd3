import { useState } from 'react';

/**
 * Returns what `value` was before its latest change, or undefined if it has not changed since
 * `itemId` did. A list row that is recycled for another item therefore sees no change.
 */
export function usePreviousValue(itemId, value) {
  const [state, setState] = useState({ itemId, value });
  if (itemId !== state.itemId) setState({ itemId, value });
  else if (value !== state.value) setState({ itemId, value, previousValue: state.value });
  return state.previousValue;
}
