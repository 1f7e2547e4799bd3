import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { ObservableValue } from '../../../dev/headless/observable-value';
import { createErrorReporter } from '../../src/adapters/crash-reports';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const ERROR = new RangeError('Cannot open payslip.pdf');
const crashlyticsHandler = jest.fn();

function startReporter({ hasCrashlytics = true, isConnected = true } = {}) {
  Constants.expoConfig.extra = { hasCrashlytics };
  return createErrorReporter(new ObservableValue({ isConnected }));
}

beforeEach(() => {
  jest.clearAllMocks();
  getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(crashlyticsHandler));
});

test('Crashlytics does not start without the Firebase files', () => {
  startReporter({ hasCrashlytics: false });
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a reported error is recorded without its message', () => {
  startReporter()(ERROR);
  const [, recordedError] = recordError.mock.lastCall;
  expect(recordedError.message).toBe('RangeError');
});

test('an uncaught error reaches Crashlytics without its message', () => {
  startReporter();
  ErrorUtils.getGlobalHandler()(ERROR, true);
  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});

test('a repeated error is recorded once', () => {
  const reportError = startReporter();
  reportError(ERROR);
  reportError(ERROR);
  expect(recordError).toHaveBeenCalledTimes(1);
});

test('an error is dropped while offline', () => {
  startReporter({ isConnected: false })(ERROR);
  expect(recordError).not.toHaveBeenCalled();
});
