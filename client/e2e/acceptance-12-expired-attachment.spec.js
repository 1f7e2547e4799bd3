import { randomBytes } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { readStoredBlobs } from './support/inspection';
import { ageBlobs, createChatPair, sendDocumentFile } from './support/media';
import { DAY_MS } from '../src/constants/time';

test('an attachment warns before it expires, and is no longer available after 8 days', async ({
  createPhone,
  server,
}) => {
  const [amara, ben] = await createChatPair(createPhone);
  await sendDocumentFile(amara, 'Campsite guide.pdf', randomBytes(1_400_000));
  await expect(ben.getMessages('Campsite guide.pdf')).toContainText('1.4 MB');

  await ben.page.clock.setSystemTime(Date.now() + 6 * DAY_MS);
  await ben.page.reload();
  await expect(ben.getText('Expires in 23 hours')).toBeVisible();

  await ageBlobs(server, 8);
  await ben.page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await ben.getButton('Download').click();
  await expect(ben.getText('No longer available')).toBeVisible();
  expect(readStoredBlobs(server)).toHaveLength(0);
});
