import { setUpAttachmentPhones, SMALL_FILE } from './attachment-phones';
import { establishCall, getPeerConnection, getSnapshot, SETTLE_MS } from './calls';
import { CELLULAR, getMonthSummary, recordBytes, setPhoneDay } from './usage';
import { StorageError } from '../../src/db/database';

const fixture = setUpAttachmentPhones();

beforeEach(() => fixture.bob.context.usage.resetCounters());

test('a file counts as sent and received media, with its overhead', async () => {
  await fixture.deliverFile(SMALL_FILE);
  const { bytesOut } = getMonthSummary(fixture.alice).categories.media;
  const { bytesIn } = getMonthSummary(fixture.bob).categories.media;
  for (const byteCount of [bytesOut, bytesIn]) {
    expect(byteCount).toBeGreaterThan(1.03 * SMALL_FILE.length);
    expect(byteCount).toBeLessThan(1.1 * SMALL_FILE.length);
  }
});

test('a call counts the bytes that its screen shows', async () => {
  const { simulation, alice, bob } = fixture;
  await establishCall(simulation, alice, bob);
  getPeerConnection(bob).stats = [
    { id: 'T', type: 'transport', bytesSent: 700, bytesReceived: 300 },
  ];
  await simulation.advanceTime(SETTLE_MS);
  expect(getSnapshot(bob).bytesUsed).toBe(1000);
  expect(getMonthSummary(bob).categories.calls).toEqual({ bytesIn: 300, bytesOut: 700 });
});

test('100 records in 10 seconds cause one commit', async () => {
  const { simulation, bob } = fixture;
  const handleCommit = jest.fn();
  bob.context.database.on('change', handleCommit);
  for (let index = 0; index < 100; index += 1) {
    recordBytes(bob, 10);
    await simulation.advanceTime(100);
  }
  await simulation.advanceTime();
  expect(handleCommit.mock.calls).toEqual([[new Set(['usageCounters'])]]);
});

test('a restart keeps saved and unsaved bytes, each once', async () => {
  const { simulation, bob } = fixture;
  recordBytes(bob, 1000);
  await simulation.advanceTime();
  recordBytes(bob, 200);
  await bob.restart();
  recordBytes(bob, 30);
  await simulation.advanceTime();
  expect(getMonthSummary(bob).categories.media.bytesIn).toBe(1230);
});

test('the bytes of a failed commit join the next batch', async () => {
  const { simulation, bob } = fixture;
  const { database, usage } = bob.context;
  recordBytes(bob, 1000);
  jest.spyOn(database, 'runInTransaction').mockRejectedValueOnce(new StorageError());
  await expect(usage.saveCounters()).rejects.toThrow(StorageError);
  await bob.restart();
  await simulation.advanceTime();
  expect(getMonthSummary(bob).categories.media.bytesIn).toBe(1000);
});

test('a reset erases saved and unsaved bytes', async () => {
  const { simulation, bob } = fixture;
  recordBytes(bob, 1000);
  await simulation.advanceTime();
  recordBytes(bob, 200);
  await bob.context.usage.resetCounters();
  expect(getMonthSummary(bob).totalBytes).toBe(0);
  await bob.restart();
  await simulation.advanceTime();
  expect(getMonthSummary(bob).categories.media.bytesIn).toBe(0);
});

test('the summary has one entry a day, and omits the previous month', () => {
  const { simulation, bob } = fixture;
  for (const day of ['2027-01-31', '2027-02-02', '2027-02-04']) {
    setPhoneDay(simulation, bob, day);
    recordBytes(bob, 1000);
  }
  const { days, ...summary } = getMonthSummary(bob);
  expect(days.map(({ totalBytes }) => totalBytes)).toEqual([0, 1000, 0, 1000]);
  expect(summary).toMatchObject({ firstDay: 1, totalBytes: 2000, bytesPerDay: 500 });
});

test('the daily average starts with the first counted day', () => {
  const { simulation, bob } = fixture;
  setPhoneDay(simulation, bob, '2027-01-20');
  recordBytes(bob, 1000);
  setPhoneDay(simulation, bob, '2027-01-21');
  expect(getMonthSummary(bob)).toMatchObject({ firstDay: 20, bytesPerDay: 500 });
});

test('the summary separates metered bytes', () => {
  const { bob } = fixture;
  recordBytes(bob, 1000);
  bob.adapters.network.setValue(CELLULAR);
  recordBytes(bob, 200);
  expect(getMonthSummary(bob)).toMatchObject({ totalBytes: 1200, metered: { bytesIn: 200 } });
});
