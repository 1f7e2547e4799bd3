import { Account } from '../../client/src/account/account';
import { saveOwnProfile } from '../../client/src/account/profile';
import { DEFAULT_SETTINGS } from '../../client/src/constants/settings';
import { listConversations } from '../../client/src/db/conversations';
import { listLatestMessages } from '../../client/src/db/messages';
import { sendText } from '../../client/src/messaging/outgoing-messages';
import { updateVisibility } from '../../client/src/messaging/read-positions';

const NO_LIMIT = -1;

/** The app without its screens: the same account, messaging and database code on Node adapters. */
export class HeadlessClient {
  settings = { ...DEFAULT_SETTINGS };

  constructor(adapters) {
    this.adapters = adapters;
  }

  get context() {
    return this.account.context;
  }

  get userId() {
    return this.account.identity.userId;
  }

  get phoneE164() {
    return this.account.identity.phoneE164;
  }

  async open() {
    this.account = new Account({ adapters: this.adapters, getSettings: () => this.settings });
    await this.account.open();
  }

  close() {
    return this.account.close();
  }

  async restart() {
    await this.close();
    await this.open();
  }

  /** Signs in with the code that `readCode` returns, by default from the server's SMS fake. */
  async signIn({ phoneE164, displayName, readCode = () => this.#readFakeSmsCode(phoneE164) }) {
    await this.account.requestCode(phoneE164);
    await this.account.signIn(phoneE164, await readCode());
    if (displayName) await saveOwnProfile(this.context, { displayName });
  }

  async waitForConnection() {
    const { connection } = this.context;
    if (!connection.isConnected)
      await new Promise((resolve) => connection.once('connect', resolve));
  }

  setOnline(isConnected) {
    const { network } = this.adapters;
    network.setValue({ ...network.value, isConnected });
  }

  /** Puts the conversation on screen, or leaves it if `conversationId` is null. */
  openConversation(conversationId) {
    updateVisibility(this.context, { openConversationId: conversationId });
  }

  sendText(conversationId, text) {
    return sendText(this.context, conversationId, text);
  }

  listConversations() {
    return listConversations(this.context.database);
  }

  listMessages(conversationId) {
    return listLatestMessages(this.context.database, conversationId, NO_LIMIT);
  }

  async listTexts(conversationId) {
    const messages = await this.listMessages(conversationId);
    return messages.filter(({ kind }) => kind === 'text').map(({ body }) => body);
  }

  async listReceivedTexts(peerId) {
    const messages = await this.listMessages(peerId);
    return messages.filter(({ senderId }) => senderId === peerId).map(({ body }) => body);
  }

  /** Returns the statuses of the conversation's outgoing messages. */
  async listStatuses(conversationId) {
    return (await this.listMessages(conversationId)).map(({ status }) => status).filter(Boolean);
  }

  async #readFakeSmsCode(phoneE164) {
    const { apiUrl, createHttpClient } = this.adapters;
    const http = createHttpClient({ apiUrl, getToken: () => null });
    return (await http.post('/dev/latest-code', { phoneE164 })).data.code;
  }
}
