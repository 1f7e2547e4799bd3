import EventEmitter from 'eventemitter3';

/**
 * The base of the recorder and the player. Emits 'change' when `state` is replaced. Both share
 * one `mutex`, because the phone has one audio session, which a call takes from them.
 */
export class AudioController extends EventEmitter {
  #mutex;

  constructor(context, mutex, initialState) {
    super();
    this.context = context;
    this.state = { ...initialState, error: null };
    this.#mutex = mutex;
  }

  updateState(changes) {
    this.state = { ...this.state, ...changes };
    this.emit('change');
  }

  clearError() {
    this.updateState({ error: null });
  }

  /** Runs `operation` after the earlier ones. A failure becomes `state.error`. */
  runExclusive(operation) {
    return this.#mutex.runExclusive(operation).catch((error) => this.updateState({ error }));
  }

  /** Returns whether the session is available, which it is not during a call. */
  async activateSession({ allowsRecording }) {
    const { adapters, calls } = this.context;
    if (!calls.isInProgress) await adapters.audio.activateSession({ allowsRecording });
    return !calls.isInProgress;
  }

  async deactivateSession() {
    const { adapters, calls, tasks } = this.context;
    await adapters.audio
      .deactivateSession({ isCallInProgress: calls.isInProgress })
      .catch((error) => tasks.reportError(error));
  }
}
