import { matchAddressBook, parseAddressBook } from './address-book';
import { getContact } from '../db/contacts';
import { hasOutgoingMessage } from '../db/outgoing-messages';

/** Whether `contact` is neither in the address book nor accepted. Writing to a contact accepts them. */
export function isStranger(contact) {
  return contact.addressBookName === null && !contact.isAccepted;
}

export function isTrustedContact(contact) {
  return !contact.blockedAt && !isStranger(contact);
}

/**
 * Whether a message's attachment may download without a tap. In a group, that includes those of
 * strangers once the user has written there.
 */
export async function isTrustedSender(db, { senderId, conversationId }) {
  const contact = await getContact(db, senderId);
  if (!contact || contact.blockedAt) return false;
  return !isStranger(contact) || hasOutgoingMessage(db, conversationId);
}

/** Looks for each stranger who writes in the address book, without a prompt or the network. */
export function attachStrangerMatching(context) {
  const { adapters, database, events, tasks } = context;
  const checkedSenderIds = new Set();

  async function matchSender(senderId) {
    const { addressBook } = adapters;
    if (!isStranger(await getContact(database, senderId))) return;
    if (!(await addressBook.hasPermission())) return;
    const entries = await parseAddressBook(context, await addressBook.listEntries());
    await matchAddressBook(context, entries);
  }

  events.on('messageReceived', ({ senderId, conversationId }) => {
    const isDirectMessage = conversationId === senderId;
    if (!isDirectMessage || checkedSenderIds.has(senderId)) return;
    checkedSenderIds.add(senderId);
    tasks.run(() => matchSender(senderId));
  });
}
