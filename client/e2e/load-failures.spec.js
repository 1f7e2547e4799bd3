import { failDatabaseReads, restoreDatabaseReads } from './support/failures';
import { expect, test } from './support/fixtures';
import { receiveFirstMessage } from './support/settings';

test('a chat that failed to load opens on a retry', async ({ createPhone, server }) => {
  const { phone } = await receiveFirstMessage({ createPhone, server });
  await phone.openChat('Amara Sample');
  await phone.sendText('Yes, it is');
  await expect(phone.getStatus('Yes, it is', 'Delivered')).toBeVisible();
  await phone.setOnline(false);
  await phone.goBack();

  await failDatabaseReads(phone);
  await phone.openChat('Amara Sample');
  await expect(phone.getText('Pipit couldn’t show this screen')).toBeVisible();
  await restoreDatabaseReads(phone);
  await phone.getButton('Try again').click();
  await expect(phone.getMessages('Yes, it is')).toBeVisible();
});
