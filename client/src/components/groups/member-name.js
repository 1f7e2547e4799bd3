import { getContactName } from '../../contacts/names';

/** As getContactName, for a member whose profile may not have been fetched yet. */
export function getMemberName(t, contact) {
  return getContactName(contact) || t('groups.unknownMember');
}
