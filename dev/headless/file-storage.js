import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** The files adapter on a directory. It is synchronous inside, as on a phone. */
export class DiskFileStorage {
  #directory;

  constructor(directory) {
    this.#directory = directory;
    fs.mkdirSync(directory, { recursive: true });
  }

  listFiles() {
    return fs.readdirSync(this.#directory);
  }

  async getUri(localPath) {
    return pathToFileURL(this.#resolvePath(localPath)).href;
  }

  async getSize(localPath) {
    return fs.statSync(this.#resolvePath(localPath), { throwIfNoEntry: false })?.size ?? 0;
  }

  async readBytes(localPath, offset, byteCount) {
    const bytes = new Uint8Array(byteCount);
    const readCount = this.#runWithDescriptor(localPath, 'r', (descriptor) =>
      fs.readSync(descriptor, bytes, 0, byteCount, offset),
    );
    return bytes.subarray(0, readCount);
  }

  async writeBytes(localPath, offset, bytes) {
    this.#runWithDescriptor(localPath, fs.constants.O_WRONLY | fs.constants.O_CREAT, (descriptor) =>
      fs.writeSync(descriptor, bytes, 0, bytes.length, offset),
    );
  }

  async importFile(uri, localPath) {
    fs.copyFileSync(fileURLToPath(uri), this.#resolvePath(localPath));
  }

  async deleteFile(localPath) {
    fs.rmSync(this.#resolvePath(localPath), { force: true });
  }

  async deleteAllFiles() {
    for (const localPath of this.listFiles()) await this.deleteFile(localPath);
  }

  #resolvePath(localPath) {
    return path.join(this.#directory, localPath);
  }

  #runWithDescriptor(localPath, flags, operation) {
    const descriptor = fs.openSync(this.#resolvePath(localPath), flags);
    try {
      return operation(descriptor);
    } finally {
      fs.closeSync(descriptor);
    }
  }
}

/** The files adapter in memory. A file's URI is its `localPath`. */
export class MemoryFileStorage {
  #contents = new Map();

  listFiles() {
    return [...this.#contents.keys()];
  }

  async getUri(localPath) {
    return localPath;
  }

  async getSize(localPath) {
    return this.#contents.get(localPath)?.length ?? 0;
  }

  async readBytes(localPath, offset, byteCount) {
    return this.#contents.get(localPath).slice(offset, offset + byteCount);
  }

  async writeBytes(localPath, offset, bytes) {
    const previousContent = this.#contents.get(localPath) ?? [];
    const content = new Uint8Array(Math.max(previousContent.length, offset + bytes.length));
    content.set(previousContent);
    content.set(bytes, offset);
    this.#contents.set(localPath, content);
  }

  async importFile(uri, localPath) {
    this.#contents.set(localPath, this.#contents.get(uri));
  }

  async deleteFile(localPath) {
    this.#contents.delete(localPath);
  }

  async deleteAllFiles() {
    this.#contents.clear();
  }
}
