import { loadAuthorization, saveAuthorization } from './credentials';
import { renewToken } from '../api/auth';
import { updatePushToken } from '../api/users';
import { DAY_MS } from '../constants/time';

const TOKEN_RENEWAL_AGE_MS = 30 * DAY_MS;

/** This phone's bearer token and push token, which the server revokes together. */
export class Authorization {
  #adapters;
  /** Replaced on each change, which shows a request in flight that its result is obsolete. */
  #state = {};

  constructor(adapters) {
    this.#adapters = adapters;
  }

  get token() {
    return this.#state.token;
  }

  get refusalCode() {
    return this.#state.refusalCode ?? null;
  }

  async loadState() {
    this.#state = await loadAuthorization(this.#adapters.secureStore);
  }

  /** Clears only the copy in memory. deleteCredentials erases the stored one. */
  clearState() {
    this.#state = {};
  }

  saveToken(token) {
    return this.#saveState({ token, issuedAt: this.#adapters.clock.now() });
  }

  saveRefusal(refusalCode) {
    return this.#saveState({ refusalCode });
  }

  async renewOldToken(http) {
    const state = this.#state;
    if (Math.abs(this.#adapters.clock.now() - state.issuedAt) < TOKEN_RENEWAL_AGE_MS) return;
    const { token } = await renewToken(http);
    if (this.#state === state) await this.saveToken(token);
  }

  async uploadChangedPushToken(http) {
    const state = this.#state;
    const pushToken = await this.#adapters.push?.registerPush();
    if (!pushToken || pushToken === state.pushToken) return;
    await updatePushToken(http, { pushToken });
    if (this.#state === state) await this.#saveState({ ...state, pushToken });
  }

  #saveState(state) {
    this.#state = state;
    return saveAuthorization(this.#adapters.secureStore, state);
  }
}
