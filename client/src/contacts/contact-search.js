import { getContactName } from './names';
import { normalizeSearchText } from '../utils/search-text';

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
      normalizeSearchText(getName(contact)).includes(text) || contact.phoneE164?.includes(digits),
  );
}
