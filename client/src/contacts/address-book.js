// Matches the phone's address book against registered numbers.
import { DAY_MS } from '../constants/time';
import { listContacts, setAddressBookName } from '../db/contacts';
import { listNumbersCheckedBetween } from '../db/phone-lookups';
import { splitIntoBatches } from '../utils/arrays';
import { yieldToEventLoop } from '../utils/clock';
import { getPhoneNumberCandidates } from '../utils/phone-number';
import { normalizeName } from '../utils/text';

// How long the answer "not registered" is trusted.
const MAX_LOOKUP_AGE_MS = 7 * DAY_MS;
const ENTRIES_PER_TASK = 100;

/**
 * Converts the adapter's `{ id, name, phoneNumbers }` entries to `{ id, name, candidates }`,
 * omitting those with no valid number other than the user's own.
 */
export async function parseAddressBook({ identity, clock }, rawEntries) {
  const entries = [];
  for (const batch of splitIntoBatches(rawEntries, ENTRIES_PER_TASK)) {
    for (const { id, name, phoneNumbers } of batch) {
      const candidates = phoneNumbers
        .flatMap((number) => getPhoneNumberCandidates(number, identity.phoneE164))
        .filter((candidate) => candidate !== identity.phoneE164);
      if (candidates.length > 0) entries.push({ id, name: normalizeName(name), candidates });
    }
    await yieldToEventLoop(clock);
  }
  return entries;
}

/** Looks up the numbers that are neither known contacts nor checked within `maxAgeMs`. */
export async function lookUpAddressBook(context, entries, maxAgeMs = MAX_LOOKUP_AGE_MS) {
  const { database, directory, clock } = context;
  const now = clock.now();
  const skippedNumbers = new Set([
    ...(await listContacts(database)).map((contact) => contact.phoneE164),
    ...(await listNumbersCheckedBetween(database, now - maxAgeMs + 1, now)),
  ]);
  const numbers = new Set(entries.flatMap((entry) => entry.candidates));
  await directory.lookUpNumbers([...numbers].filter((number) => !skippedNumbers.has(number)));
}

/**
 * Gives stored contacts their address book names, without using the network. Returns the
 * `contacts` that match an entry, and the `unmatchedEntries`.
 */
export function matchAddressBook({ database }, entries) {
  const namesByNumber = new Map(
    entries.flatMap(({ name, candidates }) => candidates.map((number) => [number, name])),
  );
  return database.runInTransaction(async (tx) => {
    const contacts = [];
    for (const contact of await listContacts(tx)) {
      const addressBookName = namesByNumber.get(contact.phoneE164) ?? null;
      if (addressBookName !== contact.addressBookName) {
        await setAddressBookName(tx, contact.userId, addressBookName);
      }
      if (addressBookName !== null) contacts.push({ ...contact, addressBookName });
    }
    const matchedNumbers = new Set(contacts.map((contact) => contact.phoneE164));
    const unmatchedEntries = entries.filter(
      (entry) => !entry.candidates.some((number) => matchedNumbers.has(number)),
    );
    return { contacts, unmatchedEntries };
  });
}
