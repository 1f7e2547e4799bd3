import Constants from 'expo-constants';

import { redactError } from '../utils/redact-error';

function startCrashlytics(network) {
  // The package's native module is linked only in builds that have the Firebase files.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const reportedStacks = new Set();
  let isConnected = false;
  network.subscribe((state) => (isConnected = state.isConnected));

  // getCrashlytics installs a global handler that would send `error.message` unchanged.
  const defaultHandler = ErrorUtils.getGlobalHandler();
  const crashlytics = getCrashlytics();
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const handleError = isConnected ? crashlyticsHandler : defaultHandler;
    handleError(redactError(error), isFatal);
  });

  return function reportError(error) {
    const redactedError = redactError(error);
    if (!isConnected || reportedStacks.has(redactedError.stack)) return;
    reportedStacks.add(redactedError.stack);
    recordError(crashlytics, redactedError);
  };
}

/**
 * Returns `reportError(error)`. With Crashlytics configured, it records each distinct error once
 * per run, redacted, and drops it while `network` is disconnected. Otherwise it only logs.
 */
export function createErrorReporter(network) {
  if (Constants.expoConfig?.extra?.hasCrashlytics) return startCrashlytics(network);
  return (error) => console.error(error);
}
