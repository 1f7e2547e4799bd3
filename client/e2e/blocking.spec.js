import { expect, test } from './support/fixtures';
import {
  blockSender,
  deliverDocument,
  openSettings,
  receiveFirstMessage,
  recordDownloads,
} from './support/settings';
import { saveOwnProfile } from '../src/account/profile';
import { HOUR_MS } from '../src/constants/time';
import { formatPhoneNumber } from '../src/utils/phone-number';

const ONE_PIXEL_WEBP = Buffer.from('UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==', 'base64');

test('a stranger’s number is shown, and nothing of theirs downloads before Accept', async ({
  createPhone,
  server,
}) => {
  const sender = await server.createClient('Amara');
  await saveOwnProfile(sender.context, { displayName: 'Amara', avatarImage: ONE_PIXEL_WEBP });
  const phone = await createPhone('Riley');
  const avatarDownloads = recordDownloads(phone, /\/avatar$/);
  const blobDownloads = recordDownloads(phone, /^\/blobs\//);
  const userId = await sender.context.directory.findUserId(phone.phoneE164);
  await deliverDocument({ sender, userId }, 1000);
  await phone.openChat('Amara');
  await expect(phone.getText(formatPhoneNumber(sender.phoneE164))).toBeVisible();
  expect([...avatarDownloads, ...blobDownloads]).toEqual([]);

  await phone.getButton('Accept').click();
  await expect(phone.getText('Not in your contacts')).toBeHidden();
  await expect.poll(() => [avatarDownloads.size, blobDownloads.size]).toEqual([1, 1]);
});

test('a blocked sender’s message is dropped silently, also after an unblock', async ({
  createPhone,
  server,
}) => {
  const { phone, sender, userId } = await receiveFirstMessage({ createPhone, server });
  await phone.openChat('Amara Sample');
  await expect.poll(() => sender.listStatuses(userId)).toEqual(['read']);
  await blockSender(phone);
  await expect(phone.getField('Message')).toBeHidden();
  await sender.sendText(userId, 'While blocked');
  await expect.poll(() => sender.listStatuses(userId)).toEqual(['read', 'sent']);

  // An hour passes on both phones.
  await phone.page.clock.setSystemTime(Date.now() + HOUR_MS);
  sender.adapters.clock = { ...sender.adapters.clock, now: () => Date.now() + HOUR_MS };
  await sender.restart();

  await phone.goBack();
  await openSettings(phone, 'Blocked');
  expect(await sender.listStatuses(userId)).toEqual(['read', 'sent']);
  await phone.getButton('Unblock Amara Sample').click();
  await expect(phone.getText('Nobody is blocked')).toBeVisible();
  await sender.sendText(userId, 'After the unblock');
  await phone.goBack();
  await phone.goBack();
  await phone.openChat('Amara Sample');
  await expect(phone.getMessages('After the unblock')).toBeVisible();
  await expect(phone.getMessages('While blocked')).toHaveCount(0);
});
