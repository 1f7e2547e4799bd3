import { expect, test } from './support/fixtures';
import {
  acceptSender,
  deliverDocument,
  getSwitch,
  openSettings,
  receiveFirstMessage,
  recordDownloads,
  selectOption,
} from './support/settings';

const BLOB_PATH = /^\/blobs\//;
const NETWORKS = [
  { label: 'On mobile data', network: { type: 'cellular', isExpensive: true } },
  { label: 'On Wi-Fi', network: { type: 'wifi', isExpensive: false } },
];

/** As receiveFirstMessage, with the sender accepted, Settings open and `downloads` recorded. */
async function setUpChat(fixtures, network) {
  const chat = await receiveFirstMessage(fixtures, { network });
  await acceptSender(chat.phone);
  await openSettings(chat.phone);
  return { ...chat, downloads: recordDownloads(chat.phone, BLOB_PATH) };
}

async function editAutoDownload(phone, edit) {
  await phone.getRow('Auto-download').click();
  await edit();
  await phone.goBack();
}

async function expectDownloads({ phone, downloads }, expectedCount, expectedSize) {
  await expect(phone.getRow('Storage')).toHaveText(`Storage${expectedSize}`);
  expect(downloads.size).toBe(expectedCount);
}

for (const { label, network } of NETWORKS) {
  test(`"${label}" downloads only items up to its limit`, async ({ createPhone, server }) => {
    const chat = await setUpChat({ createPhone, server }, network);
    await editAutoDownload(chat.phone, () => selectOption(chat.phone, label, '50 KB'));
    await deliverDocument(chat, 50_001);
    await deliverDocument(chat, 50_000);
    await expectDownloads(chat, 1, '50 KB');
  });

  test(`"${label}" downloads nothing while it is off`, async ({ createPhone, server }) => {
    const chat = await setUpChat({ createPhone, server }, network);
    const toggleRule = () => getSwitch(chat.phone, label).click();
    await editAutoDownload(chat.phone, toggleRule);
    await deliverDocument(chat, 1000);
    await deliverDocument(chat, 1000);
    await expectDownloads(chat, 0, '0 KB');
    await editAutoDownload(chat.phone, toggleRule);
    await expectDownloads(chat, 2, '2 KB');
  });
}

test('Wi-Fi treated as mobile data follows the mobile limit', async ({ createPhone, server }) => {
  const chat = await setUpChat({ createPhone, server });
  await editAutoDownload(chat.phone, () => getSwitch(chat.phone, 'Treat Wi-Fi').click());
  await deliverDocument(chat, 200_000);
  await deliverDocument(chat, 1000);
  await expectDownloads(chat, 1, '1 KB');
});

test('an item over 1 MB waits until Data saver is off', async ({ createPhone, server }) => {
  const chat = await setUpChat({ createPhone, server });
  await editAutoDownload(chat.phone, () => selectOption(chat.phone, 'On Wi-Fi', 'Any size'));
  await deliverDocument(chat, 1_200_000);
  await deliverDocument(chat, 1000);
  await expectDownloads(chat, 1, '1 KB');
  await getSwitch(chat.phone, 'Data saver').click();
  await expectDownloads(chat, 2, '1.2 MB');
});

test('clearing media frees its storage and keeps the texts', async ({ createPhone, server }) => {
  const chat = await setUpChat({ createPhone, server });
  const { phone } = chat;
  await deliverDocument(chat, 30_000);
  await phone.getRow('Storage').click();
  await expect(phone.getText('30 KB in 1 file')).toBeVisible();
  await phone.getButton('Clear all media').click();
  await phone.getButton('Erase media').click();
  await expect(phone.getText('No media on this phone')).toBeVisible();
  await phone.goBack();
  await phone.goBack();
  await phone.openChat('Amara Sample');
  await expect(phone.getMessages('Hello, is this Riley?')).toBeVisible();
});
