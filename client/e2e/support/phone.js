import { expect } from '@playwright/test';

/** One user's app in its own browser context, driven as a person would. */
export class Phone {
  constructor({ page, server, name, phoneE164 }) {
    Object.assign(this, { page, server, name, phoneE164 });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Screens below the top of the stack stay in the document, hidden. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getMessages(text) {
    return this.page.getByTestId('message').filter({ hasText: text, visible: true });
  }

  /** Returns the messages' texts from top to bottom. FlashList's document order is arbitrary. */
  listMessageTexts() {
    return this.getMessages().evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((element) => element.textContent),
    );
  }

  getStatus(text, status) {
    return this.getMessages(text).getByRole('img', { name: status, exact: true });
  }

  getRow(text) {
    return this.page.getByRole('button').filter({ hasText: text });
  }

  async requestCode() {
    await this.getField('Phone number').fill(this.phoneE164);
    await this.getButton('Send code').click();
    await expect(this.getText('Enter your code')).toBeVisible();
    return this.server.readLatestCode(this.phoneE164);
  }

  async signIn() {
    await this.getField('6-digit code').fill(await this.requestCode());
  }

  async signUp() {
    await this.signIn();
    await this.getField('Your name').fill(this.name);
    await this.getButton('Continue').click();
    await expect(this.getText('No chats yet')).toBeVisible();
  }

  /** Opens a chat with `peer`, a Phone or a HeadlessClient, from the Chats screen. */
  async startChat(peer) {
    await this.getButton(/^(Start|New) chat$/).click();
    await this.getButton('Type a number').click();
    await this.getField('Phone number').fill(peer.phoneE164);
    await this.getButton('Start chat').click();
    await expect(this.getField('Message')).toBeVisible();
  }

  async openChat(name) {
    await this.getRow(name).click();
  }

  async sendText(text) {
    await this.getField('Message').fill(text);
    await this.getButton('Send').click();
    await expect(this.getMessages(text).last()).toBeVisible();
  }

  goBack() {
    return this.getButton('Back').click();
  }

  /** Changes the `values` of dev/browser/overrides.js until the page reloads. */
  setOverrides(values) {
    return this.page.evaluate((changes) => {
      Object.assign(globalThis.previewOverrides, changes);
    }, values);
  }

  setOnline(isOnline) {
    return this.page.context().setOffline(!isOnline);
  }
}
