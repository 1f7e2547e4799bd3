/** Stands in for an adapter that reports a changing state, such as the network. */
export class ObservableValue {
  #listeners = new Set();

  constructor(value) {
    this.value = value;
  }

  subscribe(listener) {
    this.#listeners.add(listener);
    listener(this.value);
    return () => this.#listeners.delete(listener);
  }

  setValue(value) {
    this.value = value;
    for (const listener of this.#listeners) listener(value);
  }
}
