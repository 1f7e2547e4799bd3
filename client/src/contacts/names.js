import { formatPhoneNumber } from '../utils/phone-number';

/** Returns the address book name, else the name that the contact chose, else their number. */
export function getContactName({ addressBookName, displayName, phoneE164 }) {
  return addressBookName || displayName || formatPhoneNumber(phoneE164 ?? '');
}

export function getContactFirstName(contact) {
  const name = contact.addressBookName || contact.displayName;
  return name ? name.split(' ')[0] : getContactName(contact);
}

export function getConversationName(conversation) {
  return conversation.title ?? getContactName(conversation);
}
