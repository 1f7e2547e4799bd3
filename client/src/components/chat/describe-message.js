import { getContactFirstName } from '../../contacts/names';

/** Returns `message` as plain text, for previews and system messages. */
export function describeMessage(t, message, conversation) {
  switch (message.kind) {
    case 'system':
      return t(`conversation.system.${message.details.type}`, {
        name: getContactFirstName(conversation),
      });
    case 'unsupported':
      return t('conversation.unsupported');
    default:
      return message.body;
  }
}
