import { useEffect } from 'react';

import { useAdapters } from '../../hooks/use-runtime';
import { useSetting } from '../../hooks/use-setting';
import { ThemeScope } from '../ui/theme';

/** Applies the `appearance` setting to the app's views and to the system's. */
export function AppearanceScope({ children }) {
  const { system } = useAdapters();
  const [appearance] = useSetting('appearance');
  const scheme = appearance === 'system' ? null : appearance;
  useEffect(() => {
    system.setColorScheme(scheme);
  }, [system, scheme]);
  return <ThemeScope scheme={scheme}>{children}</ThemeScope>;
}
