// Replaces the native halves of libraries, so that the production adapters run under Jest.
import 'react-native-gesture-handler/jestSetup';
import './mocks/voice';
import './mocks/media';
import './mocks/calls';
import './mocks/background';
import './mocks/flash-list';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../../global.css', () => ({}));

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: async () => [] },
  ContactField: {},
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
}));

jest.mock('expo-secure-store', () => {
  const { SecureStore } = require('../../../dev/headless/secure-store');
  const store = new SecureStore();
  return {
    getItemAsync: (key) => store.getItem(key),
    setItemAsync: (key, value) => store.setItem(key, value),
    deleteItemAsync: (key) => store.removeItem(key),
  };
});

jest.mock('expo-sqlite', () => {
  const { SqliteStorage } = require('../../../dev/headless/sqlite-storage');
  const storage = new SqliteStorage();
  return {
    async openDatabaseAsync() {
      const driver = await storage.openDriver();
      return { ...driver, execAsync: jest.fn(driver.execAsync) };
    },
    deleteDatabaseAsync: () => storage.deleteDatabase(),
  };
});
