/** The system's periodic task, which runs only when `runTask` is called. */
export class FakeBackgroundTask {
  #isScheduled = false;
  #handler;

  async scheduleTask() {
    this.#isScheduled = true;
  }

  onTask(handler) {
    this.#handler = handler;
  }

  async runTask() {
    if (this.#isScheduled) await this.#handler();
  }
}
