import { expect, test } from './support/fixtures';
import { sendMessage } from '../src/messaging/outgoing-messages';

const OWN_POSITION = { latitude: 38.8895, longitude: -77.0353, accuracyM: 12 };
const PEER_POSITION = { latitude: 38.8899, longitude: -77.0091, accuracyM: 30 };

async function openLocationPicker(phone) {
  await phone.getButton('Attach').click();
  await phone.getButton('Location').click();
}

test('the picker sends the position with its accuracy', async ({ createPhone, server }) => {
  const phone = await createPhone('Riley', { overrides: { position: OWN_POSITION } });
  const ben = await server.createClient('Ben Example');
  await phone.startChat(ben);
  await openLocationPicker(phone);
  await expect(phone.getText('Accurate to 12 m')).toBeVisible();
  await phone.getButton('Send location').click();
  await expect(phone.getStatus('38.8895, -77.0353', 'Delivered')).toBeVisible();
  const [conversation] = await ben.listConversations();
  expect(await ben.listMessages(conversation.id)).toMatchObject([{ details: OWN_POSITION }]);
});

test.describe('a received location', () => {
  let phone;

  test.beforeEach(async ({ createPhone, server }) => {
    phone = await createPhone('Riley', { overrides: { position: OWN_POSITION } });
    const ben = await server.createClient('Ben Example');
    await phone.startChat(ben);
    const userId = await ben.context.directory.findUserId(phone.phoneE164);
    await sendMessage(ben.context, userId, { kind: 'location', details: PEER_POSITION });
    await expect(phone.getMessages('Ben’s location')).toContainText('±30 m');
  });

  test('shows its distance only once the permission is granted', async () => {
    await expect(phone.getMessages('Ben’s location')).not.toContainText('away');
    await openLocationPicker(phone);
    await expect(phone.getText('Accurate to')).toBeVisible();
    await phone.getButton('Close').click();
    await expect(phone.getMessages('Ben’s location')).toContainText('2.3 km away');
  });

  test('loads its map only on a tap', async () => {
    await expect(phone.getText('A phone shows a map')).toBeHidden();
    await phone.getRow('Show map').click();
    await expect(phone.getText('A phone shows a map of 38.8899,-77.0091')).toBeVisible();
  });
});

test('a disabled location service is named, and Retry continues', async ({
  createPhone,
  server,
}) => {
  const phone = await createPhone('Riley', { overrides: { isLocationServiceDisabled: true } });
  await phone.startChat(await server.createClient('Ben Example'));
  await openLocationPicker(phone);
  await expect(phone.getText('Location is switched off on this phone')).toBeVisible();
  await expect(phone.getButton('Send location')).toBeDisabled();
  await phone.page.evaluate(() => (globalThis.previewOverrides.isLocationServiceDisabled = false));
  await phone.getButton('Retry').click();
  await expect(phone.getButton('Send location')).toBeEnabled();
});
