import { test as baseTest, expect } from '@playwright/test';

import { Phone } from './phone';
import { allocatePhoneNumber } from '../../../dev/testing/phone-numbers';
import { TestServer } from '../../../dev/testing/test-server';

export { expect };

const EXITING_SELECTOR = '[data-testid=presence][aria-hidden=true]:visible';

export const test = baseTest.extend({
  /** Settings for the server. A file that changes them gets a server of its own. */
  serverEnv: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverEnv }, provide) => {
      const server = await TestServer.start({ env: serverEnv });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /**
   * Opens a fresh install at Welcome. `overrides` go to dev/browser/overrides.js, and the other
   * options to the browser context. An uncaught error in any page fails the test.
   */
  installPhone: async ({ browser, server }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(
      async (name, { phoneE164 = allocatePhoneNumber(), overrides, ...options } = {}) => {
        const context = await browser.newContext(options);
        contexts.push(context);
        await context.addInitScript((values) => (globalThis.previewOverrides = values), {
          apiUrl: server.apiUrl,
          ...overrides,
        });
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error));
        // Before each action and assertion, waits until a closed sheet or banner has unmounted.
        await page.addLocatorHandler(page.locator(EXITING_SELECTOR).first(), () => {});
        await page.goto('/');
        return new Phone({ page, server, name, phoneE164 });
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    await server.closeClients();
    expect(pageErrors).toEqual([]);
  },

  /** As installPhone, then signs up and stops at the empty Chats screen. */
  createPhone: async ({ installPhone }, provide) => {
    await provide(async (name, options) => {
      const phone = await installPhone(name, options);
      await phone.signUp();
      return phone;
    });
  },
});
