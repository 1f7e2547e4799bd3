import { getContactName } from './names';
import { normalizeSearchText } from '../utils/search-text';

// Normalizing a large address book again on each keystroke would delay typing.
const searchNamesByContact = new WeakMap();

function getSearchName(contact, getName) {
  if (!searchNamesByContact.has(contact)) {
    searchNamesByContact.set(contact, normalizeSearchText(getName(contact)));
  }
  return searchNamesByContact.get(contact);
}

export function sortContactsByName(contacts) {
  const { compare } = new Intl.Collator();
  return [...contacts].sort((first, second) =>
    compare(getContactName(first), getContactName(second)),
  );
}

/** Returns the `contacts` whose name or number contains `query`, however the number is spaced. */
export function filterContacts(contacts, query, getName = getContactName) {
  const text = normalizeSearchText(query.trim());
  if (text === '') return contacts;
  const digits = text.replace(/[\s()+.-]/g, '').replace(/^0+(?=\d)/, '');
  return contacts.filter(
    (contact) =>
      getSearchName(contact, getName).includes(text) || contact.phoneE164?.includes(digits),
  );
}
