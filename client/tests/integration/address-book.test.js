import { setUpServer } from './real-server';
import { createUnregisteredEntries, syncEntries } from '../../../dev/testing/address-book';
import { waitUntil } from '../../../dev/testing/wait-until';
import { ApiError } from '../../src/api/http-client';

const HASH_LENGTH = 8;

const fixture = setUpServer();
let alice;
let lookupSizes;

beforeEach(async () => {
  alice = await fixture.server.createClient('Alice');
  lookupSizes = [];
  alice.context.http.interceptors.request.use((config) => {
    if (config.url === '/users/lookup') lookupSizes.push(config.params.hashes.length / HASH_LENGTH);
    return config;
  });
});

/** Calls `callback` instead of sending the second lookup request. The request fails. */
function interruptSecondLookup(callback) {
  let requestCount = 0;
  alice.context.http.interceptors.request.use((config) => {
    requestCount += 1;
    if (requestCount !== 2) return config;
    callback();
    throw new ApiError({ code: 'network' });
  });
}

test('a contact matches by any of their numbers', async () => {
  const bob = await fixture.server.createClient('Bob', { phoneE164: '+447400123456' });
  const entry = { id: '1', name: 'Bobby', phoneNumbers: ['202-555-0188', '011 44 7400 123456'] };
  const { contacts } = await syncEntries(alice, [entry]);
  expect(contacts).toMatchObject([
    { userId: bob.userId, addressBookName: 'Bobby', phoneE164: '+447400123456' },
  ]);
});

test('a large address book is looked up in batches', async () => {
  await syncEntries(alice, createUnregisteredEntries(900));
  expect(lookupSizes).toEqual([400, 400, 100]);
});

test('a second lookup sends only the new numbers', async () => {
  await syncEntries(alice, createUnregisteredEntries(10));
  await syncEntries(alice, createUnregisteredEntries(12));
  expect(lookupSizes).toEqual([10, 2]);
});

test('a lookup continues with the interrupted batch after a reconnect', async () => {
  interruptSecondLookup(() => alice.setOnline(false));
  const statuses = [];
  const onUpdate = ({ status }) => statuses.push(status);
  const result = syncEntries(alice, createUnregisteredEntries(900), { onUpdate });
  await waitUntil(() => statuses.includes('error'));
  alice.setOnline(true);
  expect(await result).toMatchObject({ status: 'ready', error: null });
  expect(lookupSizes).toEqual([400, 400, 100]);
});

test('a request that fails while the relay stays connected is repeated', async () => {
  interruptSecondLookup(() => {});
  await syncEntries(alice, createUnregisteredEntries(500));
  expect(lookupSizes).toEqual([400, 100]);
});

test('an aborted lookup sends no further batch', async () => {
  const controller = new AbortController();
  interruptSecondLookup(() => controller.abort());
  await syncEntries(alice, createUnregisteredEntries(900), { signal: controller.signal });
  expect(lookupSizes).toEqual([400]);
});

test('the matches of a batch are reported before the next request', async () => {
  const bob = await fixture.server.createClient('Bob');
  const entries = [
    { id: 'bob', name: 'Bob', phoneNumbers: [bob.phoneE164] },
    ...createUnregisteredEntries(400),
  ];
  const updates = [];
  await syncEntries(alice, entries, {
    onUpdate: ({ contacts }) =>
      updates.push({ requestCount: lookupSizes.length, matchCount: contacts.length }),
  });
  expect(updates).toContainEqual({ requestCount: 1, matchCount: 1 });
});
