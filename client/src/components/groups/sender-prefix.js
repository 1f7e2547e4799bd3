import { getContactFirstName } from '../../contacts/names';

/** Returns the "Ben: " that precedes another member's message in a row of the Chats screen. */
export function getSenderPrefix(t, { type, lastMessage: { kind, sender } }) {
  const isMemberMessage = type === 'group' && kind !== 'system' && sender;
  return isMemberMessage ? t('groups.senderPrefix', { name: getContactFirstName(sender) }) : '';
}
