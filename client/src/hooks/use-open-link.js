import { Linking } from 'react-native';

import { useAccountContext } from './use-runtime';

/** Returns `openLink(url)`, which opens a web address in the browser. */
export function useOpenLink() {
  const { tasks } = useAccountContext();
  return (url) => tasks.run(() => Linking.openURL(url));
}
