import { exchangeText, setUpTwoPhones } from './two-phones';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { StorageError } from '../../src/db/database';

// Larger than the free space in a database page.
const LONG_TEXT = '上'.repeat(4000);

const fixture = setUpTwoPhones();

beforeEach(async () => {
  const { simulation, alice, bob } = fixture;
  await exchangeText(simulation, alice, bob, 'one');
  bob.adapters.database.setDiskFull(true);
});

test('an unsaved message gets no receipt', async () => {
  const { simulation, alice, bob } = fixture;
  await exchangeText(simulation, alice, bob, LONG_TEXT);
  expect(await alice.listStatuses(bob.userId)).toEqual(['delivered', 'sent']);
});

test('the failure is announced to the interface', async () => {
  const { simulation, alice, bob } = fixture;
  const onStorageError = jest.fn();
  bob.context.database.on('storageError', onStorageError);
  await exchangeText(simulation, alice, bob, LONG_TEXT);
  expect(onStorageError).toHaveBeenCalled();
});

test('the message arrives once there is space', async () => {
  const { simulation, alice, bob } = fixture;
  await exchangeText(simulation, alice, bob, LONG_TEXT);
  bob.adapters.database.setDiskFull(false);
  await simulation.advanceTime(2 * MINUTE_MS);
  expect(await bob.listTexts(alice.userId)).toEqual(['one', LONG_TEXT]);
});

test('the message fails visibly if there is never space', async () => {
  const { simulation, alice, bob } = fixture;
  await alice.sendText(bob.userId, LONG_TEXT);
  await simulation.advanceTime(HOUR_MS);
  expect((await alice.listMessages(bob.userId))[1]).toMatchObject({
    status: 'failed',
    failureReason: 'rejected',
  });
});

test('sending throws, so that the composer keeps the text', async () => {
  const { alice, bob } = fixture;
  await expect(bob.sendText(alice.userId, LONG_TEXT)).rejects.toThrow(StorageError);
});

test('the app still opens with its history', async () => {
  const { alice, bob } = fixture;
  await bob.restart();
  expect(await bob.listTexts(alice.userId)).toEqual(['one']);
});
