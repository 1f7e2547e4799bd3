import { registerRootComponent } from 'expo';

import { AppRoot } from './app-root';
import { startRuntime } from './runtime';

const routes = require.context('../app', true, /\.js$/);

/** Starts the app on the adapters that an entry point's `createAdapters` returns. */
export function registerApp(createAdapters) {
  let runtimePromise = null;

  // One runtime serves the process, however often Android recreates the activity.
  function getRuntime() {
    runtimePromise ??= startRuntime(createAdapters).catch((error) => {
      runtimePromise = null;
      throw error;
    });
    return runtimePromise;
  }

  registerRootComponent(() => <AppRoot getRuntime={getRuntime} routes={routes} />);
}
