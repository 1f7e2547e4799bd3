// Asks the server which of the address book's numbers are registered.
import { matchAddressBook, parseAddressBook } from './address-book';
import { MAX_KEYS_PER_REQUEST } from '../api/users';
import { DAY_MS } from '../constants/time';
import { listContacts } from '../db/contacts';
import { listNumbersCheckedBetween } from '../db/phone-lookups';
import { splitIntoBatches } from '../utils/arrays';
import { getBackoffMs } from '../utils/backoff';

// How long the answer "not registered" is trusted.
const MAX_LOOKUP_AGE_MS = 7 * DAY_MS;

/** Returns the numbers that are neither known contacts nor checked within `maxAgeMs`. */
async function listUncheckedNumbers({ database, clock }, entries, maxAgeMs) {
  const now = clock.now();
  const skippedNumbers = new Set([
    ...(await listContacts(database)).map((contact) => contact.phoneE164),
    ...(await listNumbersCheckedBetween(database, now - maxAgeMs + 1, now)),
  ]);
  const numbers = new Set(entries.flatMap((entry) => entry.candidates));
  return [...numbers].filter((number) => !skippedNumbers.has(number));
}

/** Resolves when the relay connects or `signal` aborts, or after `delayMs` if there is a network. */
function waitForRetry({ clock, connection, network }, delayMs, signal) {
  return new Promise((resolve) => {
    const timer = network.isConnected ? clock.setTimeout(endWait, delayMs) : null;
    function endWait() {
      clock.clearTimeout(timer);
      connection.off('connect', endWait);
      signal.removeEventListener('abort', endWait);
      resolve();
    }
    connection.on('connect', endWait);
    signal.addEventListener('abort', endWait);
    if (signal.aborted) endWait();
  });
}

/** Repeats the lookup of `numbers` until the server responds or `signal` aborts. */
async function lookUpBatch(context, numbers, { signal, onUpdate }) {
  for (let failureCount = 1; !signal.aborted; failureCount += 1) {
    try {
      await context.directory.lookUpNumbers(numbers);
      return;
    } catch (error) {
      if (error.code !== 'network') throw error;
      onUpdate({ status: 'error', error });
      await waitForRetry(context, getBackoffMs(failureCount), signal);
    }
  }
}

/**
 * Requests the contacts permission and looks up the address book, until `signal` aborts.
 * `onUpdate` receives each change to `{ status, contacts, unmatchedEntries, error }`: first the
 * stored matches, and then those of each batch, because the whole lookup can take minutes.
 */
export async function syncAddressBook(context, options) {
  const { maxLookupAgeMs = MAX_LOOKUP_AGE_MS, signal, onUpdate } = options;
  const { addressBook } = context.adapters;
  if (!(await addressBook.requestPermission())) {
    onUpdate({ status: 'denied' });
    return;
  }
  const reportProgress = (contacts) => onUpdate({ status: 'loading', contacts, error: null });
  const storedContacts = await listContacts(context.database);
  reportProgress(storedContacts.filter((contact) => contact.addressBookName !== null));

  const entries = await parseAddressBook(context, await addressBook.listEntries());
  const numbers = await listUncheckedNumbers(context, entries, maxLookupAgeMs);
  for (const batch of splitIntoBatches(numbers, MAX_KEYS_PER_REQUEST)) {
    reportProgress((await matchAddressBook(context, entries)).contacts);
    await lookUpBatch(context, batch, options);
    if (signal.aborted) break;
  }
  // Also after an abort, so that the contacts of the last batch get their names.
  const matches = await matchAddressBook(context, entries);
  if (!signal.aborted) onUpdate({ status: 'ready', error: null, ...matches });
}
