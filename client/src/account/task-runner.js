import { ApiError } from '../api/http-client';
import { StorageError } from '../db/database';

/** Runs work that no caller awaits, so that its errors are reported and not left unhandled. */
export class TaskRunner {
  #onUnexpectedError;
  #isStopped = false;

  constructor(onUnexpectedError) {
    this.#onUnexpectedError = onUnexpectedError;
  }

  /** Runs `task` after the current call stack. The returned promise never rejects. */
  run(task) {
    return Promise.resolve()
      .then(() => (this.#isStopped ? undefined : task()))
      .catch((error) => this.reportError(error));
  }

  reportError(error) {
    // The offline and storage banners already explain these two.
    const isExpected = error instanceof ApiError || error instanceof StorageError;
    if (!isExpected && !this.#isStopped) this.#onUnexpectedError(error);
  }

  stop() {
    this.#isStopped = true;
  }
}
