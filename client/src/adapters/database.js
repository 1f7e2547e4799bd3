import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { secureStore } from './secure-store';

const DATABASE_NAME = 'pipit.db';
const KEY_ENTRY = 'databaseKey';

async function createDatabaseKey() {
  // A file without its key, as left by a device transfer, can never be read. Opening it first
  // ensures that there is a file to delete.
  await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);
  const key = bytesToHex(randomBytes(32));
  await secureStore.setItem(KEY_ENTRY, key);
  return key;
}

export const database = {
  async openDriver() {
    // A locked keychain throws, so null does mean that there is no key.
    const key = (await secureStore.getItem(KEY_ENTRY)) ?? (await createDatabaseKey());
    const driver = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    await driver.execAsync(`PRAGMA key = "x'${key}'"`);
    return driver;
  },

  // Without its key the file is unreadable, and the next openDriver deletes it.
  deleteDatabase: () => secureStore.removeItem(KEY_ENTRY),
};
