import { database } from '../../src/adapters/database';

async function readFirstStatement() {
  const driver = await database.openDriver();
  await driver.closeAsync();
  return driver.execAsync.mock.calls[0][0];
}

test('the first statement sets a 256-bit SQLCipher key', async () => {
  expect(await readFirstStatement()).toMatch(/^PRAGMA key = "x'[0-9a-f]{64}'"$/);
});

test('the key is the same on the next start', async () => {
  expect(await readFirstStatement()).toBe(await readFirstStatement());
});

test('deleting the database replaces the key', async () => {
  const firstStatement = await readFirstStatement();
  await database.deleteDatabase();
  expect(await readFirstStatement()).not.toBe(firstStatement);
});
