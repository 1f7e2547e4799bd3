import { randomBytes } from 'node:crypto';
import { truncateSync, writeFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import {
  attachFiles,
  chooseFiles,
  createChatPair,
  exportFile,
  sendDocumentFile,
} from './support/media';

test('documents keep their names and content', async ({ createPhone }) => {
  const [amara, ben] = await createChatPair(createPhone);
  for (const fileName of ['Счёт 資料 فاتورة.pdf', '100% #1.pdf', 'README', '.notes.txt']) {
    const content = randomBytes(50_000);
    await sendDocumentFile(amara, fileName, content);
    const { name, buffer } = await exportFile(ben, ben.getRow(fileName));
    // Chromium removes a leading dot from the name of a download.
    expect(name).toBe(fileName.replace(/^\./, ''));
    expect(buffer.equals(content)).toBe(true);
  }
});

test('a queued document can be cancelled, and sent after a restart', async ({ createPhone }) => {
  const [amara, ben] = await createChatPair(createPhone);
  const content = randomBytes(1_400_000);
  await amara.setOnline(false);
  await sendDocumentFile(amara, 'Guide.pdf', content);
  await expect(amara.getStatus('Guide.pdf', 'Queued')).toBeVisible();
  await amara.getButton('Cancel upload').click();
  await expect(amara.getText('Upload stopped.')).toBeVisible();

  await amara.setOnline(true);
  await amara.page.reload();
  await amara.getButton('Retry').click();
  await ben.getButton('Download').click();
  expect((await exportFile(ben, ben.getRow('Guide.pdf'))).buffer.equals(content)).toBe(true);
});

test('an empty file and one over 100 MB are refused', async ({ createPhone, server }, testInfo) => {
  const amara = await createPhone('Amara Sample');
  await amara.startChat(await server.createClient('Ben Example'));
  const filePath = testInfo.outputPath('archive.zip');
  writeFileSync(filePath, '');
  await attachFiles(amara, 'Document', filePath);
  await expect(amara.getText('This file is empty')).toBeVisible();

  truncateSync(filePath, 100_000_001);
  await chooseFiles(amara, 'Document', filePath);
  await expect(amara.getText('The limit is 100 MB.')).toBeVisible();
  await expect(amara.getMessages()).toHaveCount(0);
});
