import { setUpServer } from './real-server';
import {
  lookUpAddressBook,
  matchAddressBook,
  parseAddressBook,
} from '../../src/contacts/address-book';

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

function createEntries(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: String(index),
    name: `Contact ${index}`,
    phoneNumbers: [`+1202555${1000 + index}`],
  }));
}

async function syncAddressBook(rawEntries) {
  const entries = await parseAddressBook(alice.context, rawEntries);
  await lookUpAddressBook(alice.context, entries);
  return matchAddressBook(alice.context, entries);
}

test('a contact matches by any of their numbers', async () => {
  const bob = await fixture.server.createClient('Bob', { phoneE164: '+447400123456' });
  const entry = { id: '1', name: 'Bobby', phoneNumbers: ['202-555-0188', '011 44 7400 123456'] };
  const { contacts } = await syncAddressBook([entry]);
  expect(contacts).toMatchObject([
    { userId: bob.userId, addressBookName: 'Bobby', phoneE164: '+447400123456' },
  ]);
});

test('a large address book is looked up in batches', async () => {
  await syncAddressBook(createEntries(900));
  expect(lookupSizes).toEqual([400, 400, 100]);
});

test('a second lookup sends only the new numbers', async () => {
  await syncAddressBook(createEntries(10));
  await syncAddressBook(createEntries(12));
  expect(lookupSizes).toEqual([10, 2]);
});
