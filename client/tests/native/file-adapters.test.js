import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileExport } from '../../src/adapters/file-export';
import { files } from '../../src/adapters/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LOCAL_PATH = 'attachment.bin';

beforeEach(() => files.writeBytes(LOCAL_PATH, 0, Uint8Array.of(1, 2, 3)));

test('a write at an offset keeps the bytes before it', async () => {
  await files.writeBytes(LOCAL_PATH, 2, Uint8Array.of(8, 9));
  expect([...(await files.readBytes(LOCAL_PATH, 1, 3))]).toEqual([2, 8, 9]);
});

test('a shared copy has the document’s name, and is erased with its attachment', async () => {
  await fileExport.shareFile({ localPath: LOCAL_PATH, mime: 'application/pdf' }, '100% #1.pdf');
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/100%25%20%231\.pdf$/);
  expect(new File(uri).exists).toBe(true);
  await files.deleteFile(LOCAL_PATH);
  expect(new File(uri).exists).toBe(false);
});

test('deleteAllFiles erases the attachments and the cache', async () => {
  const capturedPhoto = new File(Paths.cache, 'capture.jpg');
  capturedPhoto.create();
  await files.deleteAllFiles();
  expect([await files.getSize(LOCAL_PATH), capturedPhoto.exists]).toEqual([0, false]);
});
