/** Runs the tasks of one key in order. Tasks of different keys run concurrently. */
export class KeyedQueue {
  #tails = new Map();

  runTask(key, task) {
    const result = (this.#tails.get(key) ?? Promise.resolve()).then(task);
    const tail = Promise.allSettled([result]).then(() => {
      if (this.#tails.get(key) === tail) this.#tails.delete(key);
    });
    this.#tails.set(key, tail);
    return result;
  }

  /** Resolves when the tasks queued so far for `keys` have settled. */
  waitForTasks(keys) {
    return Promise.all(keys.map((key) => this.#tails.get(key)));
  }
}
