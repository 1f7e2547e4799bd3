import { Mutex } from 'async-mutex';
import EventEmitter from 'eventemitter3';

import { MIGRATIONS } from './migrations';

const WRITTEN_TABLE = /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM)\s+(\w+)/;

/** SQLite could not read or write, typically because the disk is full. */
export class StorageError extends Error {
  name = 'StorageError';
}

async function callDriver(operation) {
  try {
    return await operation();
  } catch (cause) {
    // A violated constraint is a fault of the data, and would fail again on every retry.
    if (/constraint failed/i.test(cause.message)) throw cause;
    throw new StorageError(cause.message, { cause });
  }
}

/** The statements of one transaction. Repositories take this or a Database as `db`. */
class Transaction {
  changedTables = new Set();
  commitCallbacks = [];
  #driver;

  constructor(driver) {
    this.#driver = driver;
  }

  getAll(sql, parameters = []) {
    return callDriver(() => this.#driver.getAllAsync(sql, parameters));
  }

  async getFirst(sql, parameters) {
    return (await this.getAll(sql, parameters))[0] ?? null;
  }

  /** Runs one INSERT, UPDATE or DELETE, and returns the number of changed rows. */
  async run(sql, parameters = []) {
    const { changes } = await callDriver(() => this.#driver.runAsync(sql, parameters));
    if (changes > 0) this.changedTables.add(WRITTEN_TABLE.exec(sql)[1]);
    return changes;
  }

  runScript(sql) {
    return callDriver(() => this.#driver.execAsync(sql));
  }

  /** Calls `callback` once the transaction has committed, and never after a rollback. */
  afterCommit(callback) {
    this.commitCallbacks.push(callback);
  }

  /** Runs `operation`. If it throws, undoes only its own statements and rethrows. */
  async runInSavepoint(operation) {
    const callbackCount = this.commitCallbacks.length;
    await this.runScript('SAVEPOINT nested');
    try {
      await operation();
    } catch (error) {
      this.commitCallbacks.length = callbackCount;
      await this.runScript('ROLLBACK TO nested; RELEASE nested');
      throw error;
    }
    await this.runScript('RELEASE nested');
  }
}

/**
 * One SQLite connection behind a mutex. expo-sqlite's own transactions either admit unrelated
 * queries or open a second connection without the SQLCipher key.
 *
 * Emits 'change' with the Set of written tables after a commit, and 'storageError'.
 */
class Database extends EventEmitter {
  #driver;
  #mutex = new Mutex();

  constructor(driver) {
    super();
    this.#driver = driver;
  }

  getAll(sql, parameters) {
    return this.#mutex.runExclusive(() => new Transaction(this.#driver).getAll(sql, parameters));
  }

  getFirst(sql, parameters) {
    return this.#mutex.runExclusive(() => new Transaction(this.#driver).getFirst(sql, parameters));
  }

  run(sql, parameters) {
    return this.runInTransaction((tx) => tx.run(sql, parameters));
  }

  /** Runs `operation(tx)` atomically. Using this Database inside `operation` would deadlock. */
  runInTransaction(operation) {
    return this.#mutex.runExclusive(async () => {
      const tx = new Transaction(this.#driver);
      const result = await this.#commitOrRollBack(tx, operation);
      for (const callback of tx.commitCallbacks) callback();
      if (tx.changedTables.size > 0) this.emit('change', tx.changedTables);
      return result;
    });
  }

  close() {
    this.removeAllListeners();
    return this.#mutex.runExclusive(() => this.#driver.closeAsync());
  }

  async #commitOrRollBack(tx, operation) {
    try {
      await tx.runScript('BEGIN');
      const result = await operation(tx);
      await tx.runScript('COMMIT');
      return result;
    } catch (error) {
      // After some I/O errors SQLite has rolled back already, and ROLLBACK itself fails.
      await Promise.allSettled([tx.runScript('ROLLBACK')]);
      if (error instanceof StorageError) this.emit('storageError', error);
      throw error;
    }
  }
}

/** Configures and migrates `driver`, an open connection with expo-sqlite's async methods. */
export async function openDatabase(driver) {
  await callDriver(() =>
    driver.execAsync(
      'PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA foreign_keys = ON',
    ),
  );
  const database = new Database(driver);
  const { user_version: appliedCount } = await database.getFirst('PRAGMA user_version');
  for (let index = appliedCount; index < MIGRATIONS.length; index += 1) {
    await database.runInTransaction((tx) =>
      tx.runScript(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
  return database;
}
