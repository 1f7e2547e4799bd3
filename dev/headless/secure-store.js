import { existsSync, readFileSync, writeFileSync } from 'node:fs';

/** Stands in for the keychain: in memory, and in the JSON file `filePath` if one is given. */
export class SecureStore {
  #filePath;
  #items;

  constructor(filePath) {
    this.#filePath = filePath;
    this.#items =
      filePath && existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {};
  }

  async getItem(key) {
    return this.#items[key] ?? null;
  }

  async setItem(key, value) {
    this.#items[key] = value;
    if (this.#filePath) writeFileSync(this.#filePath, JSON.stringify(this.#items));
  }

  removeItem(key) {
    return this.setItem(key, undefined);
  }
}
