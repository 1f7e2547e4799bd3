import { rmSync } from 'node:fs';

import sqlite from 'node-sqlite3-wasm';

const IN_MEMORY = ':memory:';

function openDatabaseFile(filePath) {
  // The library locks with a directory, which a killed process leaves behind.
  rmSync(`${filePath}.lock`, { force: true, recursive: true });
  const connection = new sqlite.Database(filePath);
  // After a kill it recovers a write-ahead log, but does not roll back a journal.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
  return connection;
}

/** The database adapter under Node. An in-memory database lasts until it is deleted. */
export class SqliteStorage {
  #filePath;
  #connection = null;

  constructor(filePath = IN_MEMORY) {
    this.#filePath = filePath;
  }

  async openDriver() {
    this.#connection ??=
      this.#filePath === IN_MEMORY
        ? new sqlite.Database(IN_MEMORY)
        : openDatabaseFile(this.#filePath);
    let connection = this.#connection;
    return {
      execAsync: async (sql) => connection.exec(sql),
      runAsync: async (sql, parameters) => connection.run(sql, parameters),
      getAllAsync: async (sql, parameters) => connection.all(sql, parameters),
      closeAsync: async () => {
        connection = null;
        if (this.#filePath !== IN_MEMORY) this.#closeConnection();
      },
    };
  }

  async deleteDatabase() {
    this.#closeConnection();
    if (this.#filePath !== IN_MEMORY) rmSync(this.#filePath, { force: true });
  }

  /** While `isFull`, a write that needs a new page fails with SQLITE_FULL. */
  setDiskFull(isFull) {
    this.#connection.exec(`PRAGMA max_page_count = ${isFull ? 1 : 1_000_000_000}`);
  }

  #closeConnection() {
    this.#connection?.close();
    this.#connection = null;
  }
}
