// SQLite in memory, saved to IndexedDB on each commit. expo-sqlite's browser build is not used,
// because it returns BLOB values that point into freed memory.
import { del, get, set } from 'idb-keyval';
import loadSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { overrides } from './overrides';

const STORAGE_KEY = 'pipit.db';

/** Resolves, with a function that releases it, once no other tab has the database open. */
function acquireTabLock() {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(STORAGE_KEY, { signal: AbortSignal.timeout(5000) }, () => new Promise(resolve))
      .catch(reject);
  });
}

export const database = {
  async openDriver() {
    const releaseTabLock = await acquireTabLock();
    const { Database } = await loadSqlJs({ locateFile: () => wasmUrl });
    const connection = new Database(await get(STORAGE_KEY));

    async function saveDatabase() {
      // export() reopens the connection, which resets its pragmas.
      const bytes = connection.export();
      connection.run('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
      await set(STORAGE_KEY, bytes);
    }

    return {
      async execAsync(sql) {
        connection.exec(sql);
        if (sql === 'COMMIT') await saveDatabase();
      },
      async runAsync(sql, parameters) {
        if (overrides.isStorageFull) throw new Error('database or disk is full');
        return { changes: connection.run(sql, parameters).getRowsModified() };
      },
      async getAllAsync(sql, parameters) {
        await overrides.beforeDatabaseRead?.();
        const [{ columns, values } = { values: [] }] = connection.exec(sql, parameters);
        return values.map((row) =>
          Object.fromEntries(row.map((value, index) => [columns[index], value])),
        );
      },
      async closeAsync() {
        connection.close();
        releaseTabLock();
      },
    };
  },

  deleteDatabase: () => del(STORAGE_KEY),
};
