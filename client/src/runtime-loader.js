import { startRuntime } from './runtime';
import { memoizeAsync } from './utils/memoize-async';

/**
 * Returns `getRuntime`, which starts the process's one runtime on first use. The screens, a push
 * and the periodic task share it, whichever of them started the process.
 *
 * The `push` adapter is optional. Its `registerPush()` resolves to the device's token, and its
 * `onPush(handler)` keeps the app awake until the promise of `handler()` settles.
 */
export function createRuntimeLoader(createAdapters) {
  const getAdapters = memoizeAsync(async () => {
    const adapters = await createAdapters();
    const handleWakeUp = () => runBackgroundExchange().catch(adapters.reportError);
    adapters.backgroundTask.onTask(handleWakeUp);
    adapters.push?.onPush(handleWakeUp);
    return adapters;
  });
  const getRuntime = memoizeAsync(() => startRuntime(getAdapters));

  async function runBackgroundExchange() {
    const { account } = await getRuntime();
    await account.context?.backgroundConnection.runExchange();
  }

  // Subscribes now, since no screen may mount. A failure recurs in getRuntime, and AppRoot shows it.
  Promise.allSettled([getAdapters()]);
  return getRuntime;
}
