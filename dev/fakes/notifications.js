/** The system's notification list, in memory. */
export class FakeNotifications {
  /** Every notification that would have made a sound. */
  alerts = [];
  permissionRequestCount = 0;
  #isGranted;
  #presented = new Map();
  #tapListeners = new Set();

  permission = {
    get: async () => ({ granted: this.#isGranted }),
    request: () => {
      this.permissionRequestCount += 1;
      return this.permission.get();
    },
  };

  constructor({ isGranted = true } = {}) {
    this.#isGranted = isGranted;
  }

  async showNotification({ isSilent, ...notification }) {
    if (!this.#isGranted) return;
    this.#presented.set(notification.id, notification);
    if (!isSilent) this.alerts.push(notification);
  }

  async listNotifications() {
    return [...this.#presented.values()];
  }

  async dismissNotification(id) {
    this.#presented.delete(id);
  }

  async dismissAllNotifications() {
    this.#presented.clear();
  }

  subscribeToTaps(listener) {
    this.#tapListeners.add(listener);
    return () => this.#tapListeners.delete(listener);
  }

  tapNotification(id) {
    this.#presented.delete(id);
    for (const listener of this.#tapListeners) listener(id);
  }
}
