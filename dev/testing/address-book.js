import { syncAddressBook } from '../../client/src/contacts/address-book-sync';

/**
 * Syncs `entries` as the HeadlessClient's address book, and returns the final state.
 * `options` can hold the `signal` and `onUpdate` of syncAddressBook.
 */
export async function syncEntries(client, entries, options = {}) {
  client.adapters.addressBook = {
    hasPermission: async () => true,
    requestPermission: async () => true,
    listEntries: async () => entries,
  };
  const state = {};
  await syncAddressBook(client.context, {
    signal: options.signal ?? new AbortController().signal,
    onUpdate(changes) {
      Object.assign(state, changes);
      options.onUpdate?.(changes);
    },
  });
  return state;
}

/** Returns up to 9,000 entries whose numbers allocatePhoneNumber never gives out. */
export function createUnregisteredEntries(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: String(index),
    name: `Contact ${index}`,
    phoneNumbers: [`+1202555${1000 + index}`],
  }));
}
