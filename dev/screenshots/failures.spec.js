import { captureScreen } from './capture';
import { openDialOut } from '../../client/e2e/support/dial-out';
import {
  blockDatabaseReads,
  failDatabaseReads,
  restoreDatabaseReads,
} from '../../client/e2e/support/failures';
import { test } from '../../client/e2e/support/fixtures';
import { openChatWithBen } from '../../client/e2e/support/message-actions';

/** Holds the requests for `pathname`, and returns a function that fails them and all later ones. */
async function holdRequests({ page }, pathname) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(
    (url) => url.pathname === pathname,
    (route) => failure.then(() => route.abort()),
  );
  return failRequests;
}

test('an unreadable keychain', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  await phone.page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function readItem(key) {
      if (key === 'identitySecretKey') throw new Error(`Cannot read ${key}.`);
      return getItem.call(this, key);
    };
  });
  await phone.page.reload();
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'error-startup');
});

test('a missing server address', async ({ installPhone }) => {
  const phone = await installPhone('Riley Sample', { overrides: { apiUrl: '' } });
  await phone.getText('without a secure server address').waitFor();
  await captureScreen(phone, 'error-server-address');
});

test('a render error', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  await phone.page.evaluate(() => {
    // A reported error would fail the test.
    globalThis.reportError = () => {};
  });
  await phone.page.route(/\/credit\?/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), currency: 'invalid' } });
  });
  await openDialOut(phone);
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'error-render');
});

test('a full disk', async ({ createPhone, server }) => {
  const { phone, ben, userId } = await openChatWithBen({ createPhone, server });
  await phone.sendText('How was the lake?');
  await phone.getStatus('How was the lake?', 'Delivered').waitFor();
  await phone.setOverrides({ isStorageFull: true });
  await ben.sendText(userId, 'Worth the early start');
  await phone.getText('storage is full').waitFor();
  await captureScreen(phone, 'error-storage-conversation');
  await phone.goBack();
  await captureScreen(phone, 'error-storage-chats');
});

test('a faulty or slow database', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  await phone.getButton('Open menu').click();
  await failDatabaseReads(phone);
  await phone.getButton('Calls').click();
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'error-list');
  await restoreDatabaseReads(phone);
  await phone.goBack();
  await phone.getButton('Open menu').click();
  await blockDatabaseReads(phone);
  await phone.getButton('Calls').click();
  await phone.page.getByRole('progressbar').waitFor();
  await captureScreen(phone, 'loading-list');
});

test('slow and failed requests', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample');
  const failLookup = await holdRequests(phone, '/users/lookup');
  await phone.getButton('Start chat').click();
  await captureScreen(phone, 'loading-contacts');
  failLookup();
  await phone.getButton('Retry').waitFor();
  await captureScreen(phone, 'error-contacts');
  await phone.goBack();

  const failCredit = await holdRequests(phone, '/credit');
  await openDialOut(phone);
  await captureScreen(phone, 'loading-dial-out');
  await phone.getButton('Top up').click();
  await captureScreen(phone, 'loading-top-up');
  failCredit();
  await phone.getText('Can’t reach Pipit').waitFor();
  await captureScreen(phone, 'error-top-up');

  await phone.page.unrouteAll();
  const failReceipt = await holdRequests(phone, '/credit/topup');
  await phone.getButton('Retry').click();
  await phone.getButton('Pay $5.00').click();
  await captureScreen(phone, 'loading-payment');
  failReceipt();
  await phone.getText('Your credit is on its way').waitFor();
  await captureScreen(phone, 'error-payment');
});
