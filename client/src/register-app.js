import { registerRootComponent } from 'expo';

import { AppRoot } from './app-root';
import { createRuntimeLoader } from './runtime-loader';

const routes = require.context('../app', true, /\.js$/);

/** Starts the app on the adapters that an entry point's `createAdapters` returns. */
export function registerApp(createAdapters) {
  const getRuntime = createRuntimeLoader(createAdapters);
  registerRootComponent(() => <AppRoot getRuntime={getRuntime} routes={routes} />);
}
