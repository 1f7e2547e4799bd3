import '../global.css';
import './lang/i18n';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { AppearanceScope } from './components/app/appearance-scope';
import { ErrorBoundary } from './components/app/error-boundary';
import { StartupError } from './components/app/startup-error';
import { RuntimeContext } from './hooks/use-runtime';

SplashScreen.preventAutoHideAsync();

export function AppRoot({ getRuntime, routes }) {
  const [{ runtime, error }, setStartup] = useState({});

  const loadRuntime = useCallback(() => {
    getRuntime()
      .then((startedRuntime) => setStartup({ runtime: startedRuntime }))
      .catch((startupError) => setStartup({ error: startupError }))
      .finally(() => SplashScreen.hide());
  }, [getRuntime]);

  useEffect(loadRuntime, [loadRuntime]);

  if (error) return <StartupError error={error} onRetry={loadRuntime} />;
  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <AppearanceScope>
          <ErrorBoundary onError={runtime.adapters.reportError}>
            <ExpoRoot context={routes} />
          </ErrorBoundary>
        </AppearanceScope>
      </Provider>
    </RuntimeContext>
  );
}
