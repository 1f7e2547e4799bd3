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

/**
 * Matches the address book when a stranger writes, once per conversation and run. It uses neither
 * a permission prompt nor the network.
 */
export function attachStrangerMatching(context) {
  const { adapters, database, events, tasks } = context;
  const checkedConversationIds = new Set();

  async function matchSender({ senderId, conversationId }) {
    const { addressBook } = adapters;
    const sender = await getContact(database, senderId);
    if (!isStranger(sender) || checkedConversationIds.has(conversationId)) return;
    checkedConversationIds.add(conversationId);
    if (!(await addressBook.hasPermission())) return;
    const entries = await parseAddressBook(context, await addressBook.listEntries());
    await matchAddressBook(context, entries);
  }

  events.on('messageReceived', (message) => tasks.run(() => matchSender(message)));
}
