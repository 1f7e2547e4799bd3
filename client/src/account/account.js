import { randomBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import EventEmitter from 'eventemitter3';

import { Authorization } from './authorization';
import { startContext, stopContext } from './context';
import { deleteCredentials, loadKeyPair, saveKeyPair } from './credentials';
import { prepareAccountDeletion } from './deletion';
import { requestCode, revokeToken, verifyCode } from '../api/auth';
import { deleteOwnAccount } from '../api/users';
import { SECOND_MS } from '../constants/time';
import { generateKeyPair } from '../crypto/keys';
import { openDatabase } from '../db/database';
import { getIdentity, insertIdentity } from '../db/identity';

const SIGN_OUT_TIMEOUT_MS = 15 * SECOND_MS;
const IDEMPOTENCY_KEY_BYTES = 18;

/**
 * Owns this phone's identity, token and database, which are created and erased together.
 * Emits 'change' when `context` starts or stops, and 'erased' once the user's data is deleted.
 */
export class Account extends EventEmitter {
  /** `{ userId, phoneE164, keyPair }`. It outlives a refused token, and so does the history. */
  identity = null;
  /** The running services, or null while signed out. */
  context = null;

  #adapters;
  #authorization;
  #getSettings;
  #http;
  #database = null;
  #erasure = null;
  /** 'requested', 'unconfirmed' after that request has failed, or null. */
  #deletionState = null;
  #pendingSignIn = null;

  constructor({ adapters, getSettings }) {
    super();
    this.#adapters = adapters;
    this.#authorization = new Authorization(adapters);
    this.#getSettings = getSettings;
    this.#http = adapters.createHttpClient({
      apiUrl: adapters.apiUrl,
      getToken: () => this.#authorization.token,
    });
  }

  /** Why the server signed this phone out: 'token_revoked', 'token_invalid' or null. */
  get refusalCode() {
    return this.#authorization.refusalCode;
  }

  async open() {
    const { database, secureStore } = this.#adapters;
    this.#database = await openDatabase(await database.openDriver());
    // The iOS keychain survives an uninstall, so only the database shows that an identity exists.
    const owner = await getIdentity(this.#database);
    if (!owner) return;
    const keyPair = await loadKeyPair(secureStore);
    if (!keyPair) {
      // A sign-out was interrupted after it deleted the credentials.
      await this.#eraseData();
      return;
    }
    this.identity = { ...owner, keyPair };
    await this.#authorization.loadState();
    if (this.#authorization.token) this.#startContext();
  }

  async close() {
    this.#stopContext();
    await this.#database?.close();
  }

  /** `locale` is a BCP 47 tag that selects the language of the SMS. */
  async requestCode(phoneE164, locale) {
    // Welcome shows during an erasure, whose end would reset a sign-in in progress.
    await this.#erasure;
    return requestCode(this.#http, { phoneE164, locale });
  }

  /**
   * Signs in. The same number keeps its identity and history, and another number erases them.
   * Before `context` starts, emits 'signedIn' with `{ displayName, avatarRef, isNewPhone }`.
   */
  async signIn(phoneE164, code) {
    const { keyPair, idempotencyKey } = this.#prepareSignIn(phoneE164);
    const publicIdentityKey = base64.encode(keyPair.publicKey);
    const body = { phoneE164, code, publicIdentityKey, idempotencyKey };
    const { userId, token, displayName, avatarRef } = await verifyCode(this.#http, body);
    const isNewIdentity = this.identity?.userId !== userId;
    if (isNewIdentity) await this.#replaceIdentity({ userId, phoneE164, keyPair });
    await this.#authorization.saveToken(token);
    this.#pendingSignIn = null;
    const isNewPhone = isNewIdentity && displayName !== null;
    this.emit('signedIn', { displayName, avatarRef, isNewPhone });
    this.#startContext();
  }

  /** Erases the user's data, also when the server cannot be reached to revoke the token. */
  async signOut() {
    // While the token is valid, so that the peer is told.
    this.context.calls.current?.end('hungUp');
    this.context.connection.removeAllListeners('unauthorized');
    await this.context.tasks.run(() => revokeToken(this.#http, SIGN_OUT_TIMEOUT_MS));
    await this.#stopAndErase();
  }

  /** Deletes the account on the server, and only then erases the user's data. */
  async deleteAccount() {
    await prepareAccountDeletion(this.context);
    this.#deletionState = 'requested';
    try {
      await deleteOwnAccount(this.#http);
    } catch (error) {
      this.#deletionState = 'unconfirmed';
      throw error;
    }
    // The relay's refusal of the token can overtake the response.
    await (this.context ? this.#stopAndErase() : this.#erasure);
  }

  /** Returns the same keys until sign-in succeeds: only an identical request may reuse a code. */
  #prepareSignIn(phoneE164) {
    if (this.#pendingSignIn?.phoneE164 !== phoneE164) {
      const isSameNumber = this.identity?.phoneE164 === phoneE164;
      this.#pendingSignIn = {
        phoneE164,
        keyPair: isSameNumber ? this.identity.keyPair : generateKeyPair(),
        idempotencyKey: base64.encode(randomBytes(IDEMPOTENCY_KEY_BYTES)),
      };
    }
    return this.#pendingSignIn;
  }

  async #stopAndErase() {
    this.#erasure = Promise.resolve().then(() => {
      this.#stopContext();
      return this.#eraseData();
    });
    await this.#erasure;
  }

  #startContext() {
    this.#deletionState = null;
    this.context = startContext({
      adapters: this.#adapters,
      database: this.#database,
      http: this.#http,
      identity: this.identity,
      getToken: () => this.#authorization.token,
      getSettings: this.#getSettings,
    });
    const { connection, tasks } = this.context;
    connection.on('connect', async () => {
      // The relay has accepted the token, so the account still exists.
      if (this.#deletionState === 'unconfirmed') this.#deletionState = null;
      await tasks.run(() => this.#authorization.renewOldToken(this.#http));
      await tasks.run(() => this.#authorization.uploadChangedPushToken(this.#http));
    });
    connection.on('unauthorized', (code) => tasks.run(() => this.#handleRefusedToken(code)));
    this.emit('change');
  }

  #stopContext() {
    if (!this.context) return;
    stopContext(this.context);
    this.context = null;
    this.emit('change');
  }

  async #handleRefusedToken(refusalCode) {
    if (this.#deletionState && refusalCode === 'token_invalid') {
      // The account is deleted, although the response has not arrived.
      await this.#stopAndErase();
      return;
    }
    // Not awaited first, so that no service runs without a token.
    const pendingSave = this.#authorization.saveRefusal(refusalCode);
    this.#stopContext();
    await pendingSave;
  }

  async #replaceIdentity(identity) {
    if (this.identity) await this.#eraseData();
    await saveKeyPair(this.#adapters.secureStore, identity.keyPair);
    await insertIdentity(this.#database, identity);
    this.identity = identity;
  }

  async #eraseData() {
    const { database, secureStore } = this.#adapters;
    this.identity = null;
    this.#authorization.clearState();
    await deleteCredentials(secureStore);
    await this.#database.close();
    // Before the database, whose identity makes `open` repeat an interrupted erasure.
    await this.#adapters.files.deleteAllFiles();
    await database.deleteDatabase();
    this.#database = await openDatabase(await database.openDriver());
    this.emit('erased');
  }
}
