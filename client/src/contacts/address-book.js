// Matches the phone's address book against the stored contacts, without using the network.
import { listContacts, setAddressBookName } from '../db/contacts';
import { splitIntoBatches } from '../utils/arrays';
import { yieldToEventLoop } from '../utils/clock';
import { getPhoneNumberCandidates } from '../utils/phone-number';
import { normalizeName } from '../utils/text';

const NUMBERS_PER_TASK = 100;

// Parsing 5,000 numbers takes seconds on Hermes, so each is parsed once per run.
const candidateCachesByIdentity = new WeakMap();

/** Returns a Map that has the E.164 candidates of each of `savedNumbers`. */
async function parseSavedNumbers({ identity, clock }, savedNumbers) {
  const cache = candidateCachesByIdentity.get(identity) ?? new Map();
  candidateCachesByIdentity.set(identity, cache);
  const newNumbers = savedNumbers.filter((number) => !cache.has(number));
  for (const batch of splitIntoBatches(newNumbers, NUMBERS_PER_TASK)) {
    for (const number of batch) {
      // A concurrent call may have parsed it.
      if (!cache.has(number))
        cache.set(number, getPhoneNumberCandidates(number, identity.phoneE164));
    }
    await yieldToEventLoop(clock);
  }
  return cache;
}

/**
 * Converts the adapter's `{ id, name, phoneNumbers }` entries to `{ id, name, candidates }`,
 * omitting those with no valid number other than the user's own.
 */
export async function parseAddressBook(context, rawEntries) {
  const savedNumbers = rawEntries.flatMap((entry) => entry.phoneNumbers);
  const candidatesByNumber = await parseSavedNumbers(context, savedNumbers);
  return rawEntries.flatMap(({ id, name, phoneNumbers }) => {
    const candidates = phoneNumbers
      .flatMap((number) => candidatesByNumber.get(number))
      .filter((candidate) => candidate !== context.identity.phoneE164);
    return candidates.length > 0 ? [{ id, name: normalizeName(name), candidates }] : [];
  });
}

/**
 * Gives stored contacts their address book names. Returns the `contacts` that match an entry,
 * and the `unmatchedEntries`.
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
