import { expect, test } from './support/fixtures';

const TEXTS = ['First', 'Second', 'Third'];

test('texts written in airplane mode arrive in order', async ({ createPhone }) => {
  const [amara, ben] = await Promise.all([createPhone('Amara Sample'), createPhone('Ben Example')]);
  await amara.startChat(ben);
  await amara.setOnline(false);
  await expect(amara.getText('Offline – messages will send when connected')).toBeVisible();
  for (const text of TEXTS) {
    await amara.sendText(text);
    await expect(amara.getStatus(text, 'Queued')).toBeVisible();
  }
  await amara.setOnline(true);
  await ben.openChat('Third');
  await expect
    .poll(() => ben.listMessageTexts())
    .toEqual(TEXTS.map((text) => expect.stringContaining(text)));
});
