import { useDispatch, useSelector } from 'react-redux';

import { settingsChanged } from '../redux/settings-slice';

/** Returns `[value, setValue]` for a `key` of DEFAULT_SETTINGS. */
export function useSetting(key) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.settings[key]);
  return [value, (nextValue) => dispatch(settingsChanged({ [key]: nextValue }))];
}
